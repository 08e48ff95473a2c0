import { darkColors } from '../../theme/colors';
import { fonts } from '../../theme/fonts';
import { travelCardColors as colors } from '../../theme/printColors';
import { formatDateRange, formatNumber } from '../format';
import type { Checkpoint } from '../mapInBatches';
import type { PhotoPreview, TripDetail, TripSummary } from '../trips/tripSummary';
import { getInsetFrame } from './paper';
import type { Frame, GradientElement, PageElement, PrintPage } from './printPage';
import { layOutLand, layOutRoute } from './routeMap';
import { buildRouteShapes } from './routeShapes';
import { buildVerticalPath } from './shapes';
import { fitText, layOutLine, positionText, type TextStyle } from './textBlock';
import { getTravelTotals, type TravelTotal } from './travelTotals';

/** 9:16, the format of a phone's screen and of stories. */
const TRAVEL_CARD_SIZE = { width: 360, height: 640 };
export const TRAVEL_CARD_PIXEL_SIZE = { width: 1080, height: 1920 };
export const TRAVEL_CARD_MARGIN = 22;

const { width: WIDTH } = TRAVEL_CARD_SIZE;
const TEXT_WIDTH = WIDTH - 2 * TRAVEL_CARD_MARGIN;
const PHOTO_FRAME: Frame = { x: 0, y: 0, width: WIDTH, height: 290 };
const MAP_FRAME: Frame = { x: 0, y: PHOTO_FRAME.height, width: WIDTH, height: 240 };
const MAP_FADE_HEIGHT = 26;
const TITLE_FADE_HEIGHT = 100;
const ROUTE_INSET = 18;
const DATES_TOP = 254;
const TOTALS_TOP = 538;

const TITLE_STYLE: TextStyle = {
  fontFamily: fonts.bold,
  fontSize: 32,
  leading: 1.08,
  tracking: -0.03,
  color: colors.text,
  fullStopColor: colors.accent,
};
const LABEL_STYLE: TextStyle = { fontFamily: fonts.mono, fontSize: 12, color: colors.mutedText };
const FIGURE_STYLE: TextStyle = { fontFamily: fonts.bold, fontSize: 24, color: colors.text };

export interface TravelCardDraft {
  trip: TripSummary;
  totals: TravelTotal[];
  layout: PrintPage;
}

function createFade(y: number, height: number, opacities: number[]): GradientElement {
  // The extra point on each side covers the seam that rounding to pixels can leave.
  const frame = { x: 0, y: y - 1, width: WIDTH, height: height + 2 };
  return { kind: 'gradient', frame, color: colors.background, opacities };
}

function isPrintable({ uri, isVideo }: PhotoPreview): boolean {
  return uri !== null && !isVideo;
}

/** The trip's cover, unless it cannot be printed. */
function findCardPhoto({ trip, stops }: TripDetail): PhotoPreview | undefined {
  if (trip.coverPhoto && isPrintable(trip.coverPhoto)) {
    return trip.coverPhoto;
  }
  return stops.find(stop => stop.previewPhotos.some(isPrintable))?.previewPhotos.find(isPrintable);
}

function layOutHeader(trip: TripSummary, photo: PhotoPreview | undefined): PageElement[] {
  const title = fitText(trip.title, TITLE_STYLE, { width: TEXT_WIDTH, height: 84 });
  const x = TRAVEL_CARD_MARGIN;
  const titleTop = DATES_TOP - title.height - 6;
  const fadeTop = titleTop - TITLE_FADE_HEIGHT;
  const datesStyle = { ...LABEL_STYLE, color: colors.text };
  return [
    photo
      ? { kind: 'photo', frame: PHOTO_FRAME, photo, description: 'Cover', style: 'normal' }
      : { kind: 'gradient', frame: PHOTO_FRAME, color: colors.accent, opacities: [0.6, 0] },
    createFade(fadeTop, PHOTO_FRAME.height - fadeTop, [0, 0.2, 0.58, 0.84, 1]),
    ...positionText(title, { x, y: titleTop }),
    layOutLine(formatDateRange(trip), datesStyle, { x, y: DATES_TOP, width: TEXT_WIDTH }),
  ];
}

/** The land extends past the route's frame, so that its faded edges stay clear of the route. */
async function layOutMap(
  { trip, stops }: TripDetail,
  checkpoint: Checkpoint,
): Promise<PageElement[]> {
  const { countryCodes } = trip;
  const routeFrame = { ...getInsetFrame(MAP_FRAME, ROUTE_INSET), y: MAP_FRAME.y + ROUTE_INSET };
  const route = await layOutRoute(stops, { ...routeFrame, showLabels: false }, checkpoint);
  const land = await layOutLand(route, { countryCodes, margin: ROUTE_INSET }, checkpoint);
  const landShapes = [
    { path: land.landPath, color: darkColors.land, opacity: 0.6 },
    { path: land.visitedLandPath, color: darkColors.visitedLand },
    { path: land.borderPath + land.gridPath, color: colors.background, strokeWidth: 0.4 },
  ];
  const routeShapes = buildRouteShapes(route, colors.accent, colors.background);
  return [
    { kind: 'drawing', frame: MAP_FRAME, shapes: landShapes },
    { kind: 'drawing', frame: routeFrame, shapes: routeShapes },
    createFade(MAP_FRAME.y, MAP_FADE_HEIGHT, [1, 0.4, 0]),
    createFade(MAP_FRAME.y + MAP_FRAME.height - MAP_FADE_HEIGHT, MAP_FADE_HEIGHT, [0, 0.4, 1]),
  ];
}

function layOutTotals(totals: TravelTotal[]): PageElement[] {
  const width = WIDTH / totals.length;
  const path = totals
    .slice(1)
    .map((_total, index) => buildVerticalPath({ x: (index + 1) * width, y: TOTALS_TOP }, 48))
    .join('');
  const figureStyle = { ...FIGURE_STYLE, align: 'center' } as const;
  const labelStyle = { ...LABEL_STYLE, align: 'center' } as const;
  return [
    {
      kind: 'drawing',
      frame: getInsetFrame(TRAVEL_CARD_SIZE, 0),
      shapes: [{ path, color: colors.rule, strokeWidth: 1 }],
    },
    ...totals.flatMap(({ value, label }, index) => [
      layOutLine(formatNumber(value), figureStyle, { x: index * width, y: TOTALS_TOP, width }),
      layOutLine(label, labelStyle, { x: index * width, y: TOTALS_TOP + 30, width }),
    ]),
  ];
}

export async function createTravelCard(
  detail: TripDetail,
  checkpoint: Checkpoint,
): Promise<TravelCardDraft> {
  const { trip } = detail;
  const mapElements = await layOutMap(detail, checkpoint);
  const totals = getTravelTotals(detail);
  const wordmarkStyle = { ...TITLE_STYLE, fontSize: 14, align: 'center' } as const;
  const elements = [
    ...mapElements,
    ...layOutHeader(trip, findCardPhoto(detail)),
    ...layOutTotals(totals),
    layOutLine('Wayprint', wordmarkStyle, { x: 0, y: 605, width: WIDTH }),
  ];
  return { trip, totals, layout: { ...TRAVEL_CARD_SIZE, elements } };
}
