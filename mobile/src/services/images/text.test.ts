import sharp from 'sharp';

import { createNodeGraphics } from '../../../../dev/fakes/graphics';
import { fonts } from '../../theme/fonts';
import { measureText, renderText } from './text';

const graphics = createNodeGraphics();
const style = {
  fontFamily: fonts.regular,
  fontSize: 20,
  lineHeight: 30,
  color: 'black',
  maxWidth: 300,
};

it('wraps a word that is wider than the block', async () => {
  const { width } = await measureText(graphics, 'W'.repeat(200), style);

  expect(width).toBeLessThanOrEqual(style.maxWidth);
});

it('starts a new line at each line break', async () => {
  const metrics = await measureText(graphics, 'Rome\nFlorence\r\nVenice', style);

  expect(metrics).toMatchObject({ lineCount: 3, height: 90, isTruncated: false });
});

it('truncates text beyond maxLines', async () => {
  const metrics = await measureText(graphics, 'Rome '.repeat(40), { ...style, maxLines: 2 });

  expect(metrics).toMatchObject({ lineCount: 2, height: 60, isTruncated: true });
});

it('renders empty text as a transparent image', async () => {
  const { bytes } = await renderText(graphics, '', style);

  const { channels } = await sharp(bytes).stats();
  expect(channels[3].max).toBe(0);
});

// Without a glyph, both characters of a pair would be drawn as the same box.
it.each([
  ['Latin with diacritics', 'Ł', 'ő'],
  ['Chinese', '北', '京'],
  ['Arabic', 'ر', 'ح'],
  ['emoji', '🏔️', '🚂'],
])('has glyphs for %s', async (_script, character, otherCharacter) => {
  const image = await renderText(graphics, character, style);
  const otherImage = await renderText(graphics, otherCharacter, style);

  expect(image.bytes).not.toEqual(otherImage.bytes);
});
