import { A5, getInsetFrame } from '../print/paper';
import type { Frame, PageElement, PrintPage } from '../print/printPage';
import { describePhoto, formatPhotosHeading, getAspectRatio } from '../print/printPhoto';
import { fitText, layOutLine, positionText, type TextBlock } from '../print/textBlock';
import type { DistanceUnit } from '../settings';
import { formatTripTotals } from '../trips/formatTripTotals';
import type { TripSummary } from '../trips/tripSummary';
import { COVER_INDEX, type VisiblePage } from './bookPages';
import {
  CAPTION_STYLE,
  CONTENT_FRAME,
  HEADING_STYLE,
  LONG_CAPTION_STYLE,
  PAGE_NUMBER_STYLE,
  SUBTITLE_STYLE,
  TITLE_STYLE,
} from './bookStyles';
import { type BookMap, layOutMap } from './mapLayout';
import { layOutPhotoGrid } from './photoGrid';

const MAX_CROP_SHARE = 0.25;
/** A single photo that is wider than this runs from edge to edge, uncropped. */
const MIN_FULL_WIDTH_RATIO = 1.15;
const MAX_TITLE_HEIGHT = 84;
const MAX_CAPTION_HEIGHT = 96;
const MAX_HEADLINE_LINE_COUNT = 2;
const PAGE_NUMBER_WIDTH = 24;

export interface BookLayoutOptions {
  trip: TripSummary;
  map: BookMap;
  distanceUnit: DistanceUnit;
  /** How far a picture that reaches the edge extends past it. */
  bleed: number;
}

function layOutPictures(
  page: VisiblePage,
  area: Frame,
  maxCropShare: number,
  map: BookMap,
): PageElement[] {
  const { photos, style, highlightedStop } = page;
  if (page.layout === 'map') {
    return layOutMap(map, { frame: area, style, highlightedStop });
  }
  const frames = layOutPhotoGrid(photos.map(getAspectRatio), area, maxCropShare);
  return photos.map((photo, index) => ({
    kind: 'photo',
    frame: frames[index],
    photo,
    description: describePhoto(photo),
    style,
  }));
}

function fitCaption(caption: string): TextBlock {
  const box = { width: CONTENT_FRAME.width, height: MAX_CAPTION_HEIGHT };
  const headline = fitText(caption, CAPTION_STYLE, box);
  const isHeadline = headline.lines.length <= MAX_HEADLINE_LINE_COUNT;
  return isHeadline ? headline : fitText(caption, LONG_CAPTION_STYLE, box);
}

function layOutCover(page: VisiblePage, options: BookLayoutOptions): PageElement[] {
  const { trip, map, distanceUnit, bleed } = options;
  const { x, width } = CONTENT_FRAME;
  const titleText = page.caption.trim() || trip.title;
  const title = fitText(titleText, TITLE_STYLE, { width, height: MAX_TITLE_HEIGHT });
  const subtitle = formatTripTotals(trip, distanceUnit);
  const subtitleTop = A5.height - 52;
  const titleTop = subtitleTop - 9 - title.height;
  const area = { ...getInsetFrame(A5, -bleed), height: bleed + titleTop - 30 };
  return [
    ...layOutPictures(page, area, 1, map),
    ...positionText(title, { x, y: titleTop }),
    layOutLine(subtitle, SUBTITLE_STYLE, { x, y: subtitleTop, width }),
  ];
}

/** The text is anchored at the bottom, and the pictures take the height that it leaves. */
function layOutInnerPage(
  page: VisiblePage,
  pageNumber: number,
  options: BookLayoutOptions,
): PageElement[] {
  const { x, y, width, height } = CONTENT_FRAME;
  const { photos } = page;
  const caption = fitCaption(page.caption);
  const captionTop = y + height + 3 - caption.height;
  const heading =
    page.layout === 'map' ? 'the route' : formatPhotosHeading(photos, options.trip.startDate);
  const headingBox = { x, y: captionTop - 13, width };
  const isFullWidth = photos.length === 1 && getAspectRatio(photos[0]) > MIN_FULL_WIDTH_RATIO;
  const column = isFullWidth ? getInsetFrame(A5, -options.bleed) : CONTENT_FRAME;
  const area = { ...column, y, height: headingBox.y - 11 - y };
  return [
    ...layOutPictures(page, area, isFullWidth ? 0 : MAX_CROP_SHARE, options.map),
    layOutLine(heading, HEADING_STYLE, { ...headingBox, width: width - PAGE_NUMBER_WIDTH }),
    layOutLine(String(pageNumber), PAGE_NUMBER_STYLE, headingBox),
    ...positionText(caption, { x, y: captionTop }),
  ];
}

/** Positions everything on a page, for both the editor's preview and the PDF. */
export function layOutBookPage(
  page: VisiblePage,
  pageIndex: number,
  options: BookLayoutOptions,
): PrintPage {
  const elements =
    pageIndex === COVER_INDEX
      ? layOutCover(page, options)
      : layOutInnerPage(page, pageIndex + 1, options);
  return { ...A5, elements };
}
