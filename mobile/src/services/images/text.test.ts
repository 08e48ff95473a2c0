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
  const { height } = await measureText(graphics, 'Rome\nFlorence\r\nVenice', style);

  expect(height).toBe(3 * style.lineHeight);
});

it('truncates text beyond maxLines', async () => {
  const { height } = await measureText(graphics, 'Rome '.repeat(40), { ...style, maxLines: 2 });

  expect(height).toBe(2 * style.lineHeight);
});

it('renders empty text as a transparent image', async () => {
  const { alphas } = await renderText(graphics, '', style);

  expect(Math.max(...alphas)).toBe(0);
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

  expect(image.alphas).not.toEqual(otherImage.alphas);
});
