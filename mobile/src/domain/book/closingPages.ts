import { range } from 'es-toolkit';

import { printColors } from '../../theme/printColors';
import { formatDateRange } from '../format';
import { A5, getInsetFrame } from '../print/paper';
import type { PageElement, PrintPage } from '../print/printPage';
import { buildRouteShapes } from '../print/routeShapes';
import { buildHorizontalPath } from '../print/shapes';
import { fitText, layOutLine, positionText } from '../print/textBlock';
import { MAX_BOOK_PAGE_COUNT } from '../records';
import { CONTENT_FRAME, HEADING_STYLE, SUBTITLE_STYLE, TITLE_STYLE } from './bookStyles';
import type { BookLayoutOptions } from './pageLayout';

/** A folded sheet carries four pages. */
const PAGES_PER_SHEET = 4;
const RULE_SPACING = 26;
const BACK_COVER_FRAME = getInsetFrame(A5, 70);

/** The pages after `pageCount` pages that complete a sheet. Only a full book has no back cover. */
export function countClosingPages(pageCount: number): number {
  return pageCount < MAX_BOOK_PAGE_COUNT ? PAGES_PER_SHEET - (pageCount % PAGES_PER_SHEET) : 0;
}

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

/** The route as a line drawing, above the title and the dates. */
function layOutBackCover({ trip, map: { route } }: BookLayoutOptions): PageElement[] {
  const { x, width } = BACK_COVER_FRAME;
  const y = BACK_COVER_FRAME.y + BACK_COVER_FRAME.height;
  const viewBox = getInsetFrame(route.viewport, 0);
  const frame = { ...BACK_COVER_FRAME, height: (width * viewBox.height) / viewBox.width };
  const shapes = buildRouteShapes(route, printColors.accent, printColors.paper);
  const titleStyle = { ...TITLE_STYLE, fontSize: 18, align: 'center' } as const;
  const datesStyle = { ...SUBTITLE_STYLE, fontSize: 8, align: 'center' } as const;
  const title = fitText(trip.title, titleStyle, { width, height: 80 });
  return [
    { kind: 'drawing', frame, shapes, viewBox },
    ...positionText(title, { x, y: y - title.height - 7 }),
    layOutLine(formatDateRange(trip), datesStyle, { x, y, width }),
  ];
}

/** Pads a book of `pageCount` pages to whole sheets with ruled pages and a back cover. */
export function layOutClosingPages(pageCount: number, options: BookLayoutOptions): PrintPage[] {
  const closingPageCount = countClosingPages(pageCount);
  return range(closingPageCount).map(index => ({
    ...A5,
    elements: index === closingPageCount - 1 ? layOutBackCover(options) : layOutNotes(),
  }));
}
