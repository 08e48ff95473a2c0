import { range } from 'es-toolkit';

import { printColors } from '../../theme/printColors';
import { formatDateRange } from '../format';
import { A5, getInsetFrame } from '../print/paper';
import type { PageElement, PrintPage } from '../print/printPage';
import { buildHorizontalPath } from '../print/shapes';
import { fitText, layOutLine, positionText } from '../print/textBlock';
import type { Trip } from '../records';
import { countClosingPages } from './bookPages';
import { CONTENT_FRAME, HEADING_STYLE, SUBTITLE_STYLE, TITLE_STYLE } from './bookStyles';

const RULE_SPACING = 26;

function layOutNotes(): PageElement[] {
  const { x, y, width, height } = CONTENT_FRAME;
  const path = range(2, Math.ceil(height / RULE_SPACING))
    .map(index => buildHorizontalPath({ x, y: y + index * RULE_SPACING }, width))
    .join('');
  const shapes = [{ path, color: printColors.rule, strokeWidth: 0.4 }];
  return [
    layOutLine('notes', HEADING_STYLE, CONTENT_FRAME),
    { kind: 'drawing', frame: getInsetFrame(A5, 0), shapes },
  ];
}

function layOutBackCover(trip: Trip): PageElement[] {
  const { x, width } = getInsetFrame(A5, 70);
  const y = A5.height / 2;
  const titleStyle = { ...TITLE_STYLE, fontSize: 18, align: 'center' } as const;
  const datesStyle = { ...SUBTITLE_STYLE, fontSize: 8, align: 'center' } as const;
  const title = fitText(trip.title, titleStyle, { width, height: 80 });
  return [
    ...positionText(title, { x, y: y - title.height - 7 }),
    layOutLine(formatDateRange(trip), datesStyle, { x, y, width }),
  ];
}

/** Pads a book of `pageCount` pages to whole sheets with ruled pages and a back cover. */
export function layOutClosingPages(trip: Trip, pageCount: number): PrintPage[] {
  const closingPageCount = countClosingPages(pageCount);
  return range(closingPageCount).map(index => ({
    ...A5,
    elements: index === closingPageCount - 1 ? layOutBackCover(trip) : layOutNotes(),
  }));
}
