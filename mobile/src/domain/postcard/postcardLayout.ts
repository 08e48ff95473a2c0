import { range } from 'es-toolkit';

import { fonts } from '../../theme/fonts';
import { printColors } from '../../theme/printColors';
import { formatDate } from '../format';
import { A6, A6_LANDSCAPE, convertMillimeters, getInsetFrame } from '../print/paper';
import type { Frame, PageElement, PrintPage, Shape } from '../print/printPage';
import { describePhoto, isPortrait } from '../print/printPhoto';
import { buildHorizontalPath, buildRectanglePath, buildVerticalPath } from '../print/shapes';
import { fitText, layOutLine, positionText, type TextStyle } from '../print/textBlock';
import type { Postcard } from './postcard';

/** A white border hides a cut that is slightly off. */
const BORDER_WIDTH = convertMillimeters(4);
const CAPTION_INSET = 16;
const MAX_CAPTION_HEIGHT = 66;
const SCRIM_FADE_HEIGHT = 60;

const BACK_FRAME = getInsetFrame(A6_LANDSCAPE, convertMillimeters(8));
const COLUMN_WIDTH = BACK_FRAME.width / 2 - 14;
const MAX_HEADING_HEIGHT = 68;
const STAMP_SIZE = { width: convertMillimeters(21), height: convertMillimeters(26) };
const ADDRESS_LINE_COUNT = 4;
const ADDRESS_LINE_SPACING = convertMillimeters(10);

const CAPTION_STYLE: TextStyle = {
  fontFamily: fonts.bold,
  fontSize: 28,
  leading: 1.12,
  tracking: -0.025,
  color: printColors.onPhoto,
};
const HEADING_STYLE: TextStyle = { ...CAPTION_STYLE, fontSize: 15, color: printColors.text };
const MESSAGE_STYLE: TextStyle = {
  fontFamily: fonts.regular,
  fontSize: 12,
  leading: 1.4,
  color: printColors.text,
};
const NOTE_STYLE: TextStyle = { fontFamily: fonts.mono, fontSize: 7, color: printColors.mutedText };

function layOutCaption(text: string, photoFrame: Frame): PageElement[] {
  if (text.trim() === '') {
    return [];
  }
  const box = { width: photoFrame.width - 2 * CAPTION_INSET, height: MAX_CAPTION_HEIGHT };
  const caption = fitText(text, CAPTION_STYLE, box);
  const photoBottom = photoFrame.y + photoFrame.height;
  const captionTop = photoBottom - CAPTION_INSET - caption.height;
  const scrimTop = captionTop - SCRIM_FADE_HEIGHT;
  const frame = { ...photoFrame, y: scrimTop, height: photoBottom - scrimTop };
  return [
    { kind: 'gradient', frame, color: printColors.scrim, opacities: [0, 0.13, 0.38, 0.56, 0.64] },
    ...positionText(caption, { x: photoFrame.x + CAPTION_INSET, y: captionTop }),
  ];
}

/** The card is upright for a portrait photo. */
function layOutPostcardFront({ photo, style, caption }: Postcard): PrintPage {
  const size = isPortrait(photo) ? A6 : A6_LANDSCAPE;
  const frame = getInsetFrame(size, BORDER_WIDTH);
  return {
    ...size,
    elements: [
      { kind: 'photo', frame, photo, description: describePhoto(photo), style },
      ...layOutCaption(caption, frame),
    ],
  };
}

function layOutMessageColumn({ photo, caption, message }: Postcard): PageElement[] {
  const { x, y } = BACK_FRAME;
  const width = COLUMN_WIDTH;
  const heading = fitText(caption, HEADING_STYLE, { width, height: MAX_HEADING_HEIGHT });
  const messageTop = caption.trim() === '' ? y : y + heading.height + 9;
  const noteTop = y + BACK_FRAME.height - 18;
  const fontSize = Math.min(MESSAGE_STYLE.fontSize, heading.appearance.fontSize);
  const body = fitText(
    message,
    { ...MESSAGE_STYLE, fontSize },
    { width, height: noteTop - 8 - messageTop },
  );
  const stopNameStyle = { ...NOTE_STYLE, color: printColors.accent };
  return [
    ...positionText(heading, { x, y }),
    ...positionText(body, { x, y: messageTop }),
    layOutLine(photo.stopName, stopNameStyle, { x, y: noteTop, width }),
    layOutLine(formatDate(photo.date), NOTE_STYLE, { x, y: noteTop + 10, width }),
  ];
}

function layOutAddressColumn(): PageElement[] {
  const { y, height } = BACK_FRAME;
  const right = BACK_FRAME.x + BACK_FRAME.width;
  const stampFrame = { x: right - STAMP_SIZE.width, y, ...STAMP_SIZE };
  const addressPaths = range(1, ADDRESS_LINE_COUNT + 1).map(index => {
    const start = { x: right - COLUMN_WIDTH, y: y + height - index * ADDRESS_LINE_SPACING };
    return buildHorizontalPath(start, COLUMN_WIDTH);
  });
  const stroke = { color: printColors.rule, strokeWidth: 0.7 };
  const shapes: Shape[] = [
    { ...stroke, path: buildVerticalPath({ x: A6_LANDSCAPE.width / 2, y }, height) },
    { ...stroke, path: buildRectanglePath(stampFrame), dash: [2, 3] },
    { ...stroke, path: addressPaths.join('') },
  ];
  const stampLabelBox = { ...stampFrame, y: y + STAMP_SIZE.height / 2 - 4 };
  return [
    { kind: 'drawing', frame: getInsetFrame(A6_LANDSCAPE, 0), shapes },
    layOutLine('stamp', { ...NOTE_STYLE, align: 'center' }, stampLabelBox),
  ];
}

function layOutPostcardBack(postcard: Postcard): PrintPage {
  const elements = [...layOutMessageColumn(postcard), ...layOutAddressColumn()];
  return { ...A6_LANDSCAPE, elements };
}

/** The sides that `postcard.side` selects, front first. */
export function layOutPostcard(postcard: Postcard): PrintPage[] {
  return [
    ...(postcard.side === 'back' ? [] : [layOutPostcardFront(postcard)]),
    ...(postcard.side === 'front' ? [] : [layOutPostcardBack(postcard)]),
  ];
}
