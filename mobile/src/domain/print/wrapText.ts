import { once } from 'es-toolkit';

import { measureTextWidth, splitGraphemes, type TextFont } from './textMetrics';

const IDEOGRAPHS_AND_KANA = '\u2e80-\u9fff';
const OPENING_MARKS = '「『（【《〈';
const CLOSING_MARKS = '、。，．：；！？」』）】》〉ー…';
/** A Chinese or Japanese character with its punctuation, or other text up to the next space. */
const WORD_PATTERN = new RegExp(
  `(?:[${OPENING_MARKS}]*[${IDEOGRAPHS_AND_KANA}]|[^ ${IDEOGRAPHS_AND_KANA}]+)[${CLOSING_MARKS}]* ?`,
  'g',
);

/** Text that stays on one line. Widths are in em. */
interface Segment {
  text: string;
  width: number;
  /** Without its trailing space, which may extend past the end of a line. */
  trimmedWidth: number;
}

interface Word extends Segment {
  getGraphemes: () => Segment[];
}

function measureSegment(text: string, font: TextFont): Segment {
  const width = measureTextWidth(text, font);
  const spaceWidth = text.endsWith(' ') ? measureTextWidth(' ', font) : 0;
  return { text, width, trimmedWidth: width - spaceWidth };
}

/** Measures once, so that the words can be wrapped at many widths. */
export function measureWords(paragraph: string, font: TextFont): Word[] {
  return (paragraph.match(WORD_PATTERN) ?? []).map(word => ({
    ...measureSegment(word, font),
    getGraphemes: once(() => splitGraphemes(word).map(grapheme => measureSegment(grapheme, font))),
  }));
}

export function wrapWords(words: Word[], maxWidthEm: number): string[] {
  // Thai has no spaces, so its sentences are split as long words are.
  const segments = words.flatMap(word =>
    word.trimmedWidth <= maxWidthEm ? word : word.getGraphemes(),
  );
  const lines = [''];
  let lineWidthEm = 0;
  for (const segment of segments) {
    if (lineWidthEm + segment.trimmedWidth > maxWidthEm) {
      lines.push('');
      lineWidthEm = 0;
    }
    lines[lines.length - 1] += segment.text;
    lineWidthEm += segment.width;
  }
  return lines.map(line => line.trim());
}
