import fc from 'fast-check';

import { fonts } from '../../theme/fonts';
import { fitText, layOutLine } from './textBlock';
import { measureTextWidth } from './textMetrics';

const STYLE = { fontFamily: fonts.semiBold, fontSize: 16, color: 'black' };
const BOX = { width: 160, height: 60 };

describe('fitText', () => {
  it('wraps between words', () => {
    const { lines } = fitText('We stayed until the lights came on', STYLE, BOX);

    expect(lines).toEqual(['We stayed until the', 'lights came on']);
  });

  it('keeps line breaks', () => {
    expect(fitText('Day one\r\nRome', STYLE, BOX).lines).toEqual(['Day one', 'Rome']);
  });

  it('joins more lines than fit at a legible size', () => {
    expect(fitText('a\n'.repeat(10), STYLE, BOX).lines).toEqual(['a a a a a a a a a a']);
  });

  it.each(['👨‍👩‍👧', '🇨🇭', '🏔️'])('never breaks a line inside %s', emoji => {
    const { lines } = fitText(emoji.repeat(14), STYLE, BOX);

    expect(lines).toEqual([emoji.repeat(7), emoji.repeat(7)]);
  });

  it.each(['W', '京', 'ر'])('loses none of 200 times %s', character => {
    expect(fitText(character.repeat(200), STYLE, BOX).lines.join('')).toBe(character.repeat(200));
  });

  it('keeps a Latin word whole within Japanese', () => {
    expect(fitText('朝早く起きて歩いたKyoto駅', STYLE, BOX).lines[1]).toBe('Kyoto駅');
  });

  it('starts no line with Japanese punctuation', () => {
    expect(fitText('朝早く竹林を歩きました。', STYLE, { ...BOX, width: 176 }).lines[1]).toBe(
      'た。',
    );
  });

  it('aligns Arabic to the right', () => {
    expect(fitText('رحلة إلى القاهرة', STYLE, BOX).appearance.align).toBe('right');
  });

  it('fits more on a line with tighter tracking', () => {
    const { lines } = fitText('We stayed until the lights', { ...STYLE, tracking: -0.12 }, BOX);

    expect(lines).toHaveLength(1);
  });

  it('keeps any text inside the box', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), text => {
        const { lines, height, appearance } = fitText(text, STYLE, BOX);
        const widthsEm = lines.map(line => measureTextWidth(line, STYLE));

        expect(height).toBeLessThanOrEqual(BOX.height);
        expect(Math.max(...widthsEm) * appearance.fontSize).toBeLessThan(BOX.width + 0.001);
      }),
    );
  });
});

describe('layOutLine', () => {
  it('ends a text that is too wide with an ellipsis', () => {
    const line = layOutLine('We stayed until the lights came on', STYLE, {
      x: 0,
      y: 0,
      width: 110,
    });

    expect(line.text).toBe('We stayed…');
  });
});
