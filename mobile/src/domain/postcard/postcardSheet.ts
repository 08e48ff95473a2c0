import { printColors } from '../../theme/printColors';
import type { Point } from '../map/plane';
import { A4, A6_LANDSCAPE, convertMillimeters, getInsetFrame } from '../print/paper';
import type { PrintPage, Sheet } from '../print/printPage';
import { buildHorizontalPath, buildVerticalPath } from '../print/shapes';

const CARD_GAP = convertMillimeters(20);
const CUT_MARK_OFFSET = convertMillimeters(2);
const CUT_MARK_LENGTH = convertMillimeters(6);

/** Symmetric about both axes of the sheet, so that the two sides of a duplex print line up. */
const CARD_POSITIONS: Point[] = [
  (A4.height - CARD_GAP) / 2 - A6_LANDSCAPE.height,
  (A4.height + CARD_GAP) / 2,
].map(y => ({ x: (A4.width - A6_LANDSCAPE.width) / 2, y }));

/** Two marks outside each corner, in line with the edges, so that none stays on the cut card. */
function buildCutMarksPath({ x: left, y: top }: Point): string {
  const right = left + A6_LANDSCAPE.width;
  const bottom = top + A6_LANDSCAPE.height;
  return [
    ...[top, bottom].flatMap(y => [
      buildHorizontalPath({ x: left - CUT_MARK_OFFSET, y }, -CUT_MARK_LENGTH),
      buildHorizontalPath({ x: right + CUT_MARK_OFFSET, y }, CUT_MARK_LENGTH),
    ]),
    ...[left, right].flatMap(x => [
      buildVerticalPath({ x, y: top - CUT_MARK_OFFSET }, -CUT_MARK_LENGTH),
      buildVerticalPath({ x, y: bottom + CUT_MARK_OFFSET }, CUT_MARK_LENGTH),
    ]),
  ].join('');
}

function layOutCutMarks(): PrintPage {
  const path = CARD_POSITIONS.map(buildCutMarksPath).join('');
  const shapes = [{ path, color: printColors.text, strokeWidth: 0.4 }];
  return { ...A4, elements: [{ kind: 'drawing', frame: getInsetFrame(A4, 0), shapes }] };
}

/** Two copies of one side of a postcard on A4. */
export function createPostcardSheet(card: PrintPage): Sheet {
  const isRotated = card.height > card.width;
  const copies = CARD_POSITIONS.map(position => ({ ...position, page: card, isRotated }));
  return { ...A4, bleed: 0, placements: [{ x: 0, y: 0, page: layOutCutMarks() }, ...copies] };
}
