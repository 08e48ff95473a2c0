import type { SkImage, TileMode } from '@shopify/react-native-skia';
import { invariant } from 'es-toolkit';

import type { Point } from '../../domain/map/plane';
import { buildCirclePath } from '../../domain/print/shapes';
import type { PlannedSlide } from '../../domain/tv/planShow';
import type { SlideKind } from '../../domain/tv/showFormat';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { decodeForBox, drawPhoto } from '../images/drawPhoto';
import { drawShapes } from '../images/drawShapes';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawText } from '../images/text';
import { drawSketch } from './drawSketch';
import { layOutSlideText, type TextArea } from './layOutSlideText';
import { getPhotoFit, renderBackdrop, SCREEN_FRAME } from './renderSlidePhoto';

const CLAMP: TileMode.Clamp = 0;
/** The alpha, in hexadecimal, at each offset from the top of the scrim. */
const SCRIM_ALPHAS = ['00', '29', '9e', 'e0'];
const SCRIM_OFFSETS = [0, 0.2, 0.52, 1];

interface FrameLayout {
  /** How far the scrim reaches above the text. */
  scrimPadding: number;
  text: TextArea;
  sketch: { x: number; y: number; width: number };
}

const MEDIA_LAYOUT: FrameLayout = {
  scrimPadding: 300,
  text: { left: 92, bottom: 1000, maxWidth: 1250, fontSize: 38 },
  sketch: { x: 1405, y: 704, width: 430 },
};

/** In pixels: viewer/slide.css at 1920×1080. */
const LAYOUTS: Record<SlideKind, FrameLayout> = {
  photo: MEDIA_LAYOUT,
  video: MEDIA_LAYOUT,
  title: { ...MEDIA_LAYOUT, scrimPadding: 380, text: { ...MEDIA_LAYOUT.text, fontSize: 50 } },
  closing: {
    scrimPadding: 1500,
    text: { ...MEDIA_LAYOUT.text, bottom: 648, maxWidth: 790 },
    sketch: { x: 975, y: 248, width: 860 },
  },
};

async function drawEnlargedBackdrop(context: DrawingContext, image: SkImage): Promise<void> {
  const { graphics, skia, track } = context;
  const bytes = await renderBackdrop(graphics, image);
  const backdrop = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(bytes)));
  invariant(backdrop, `bytes must be a JPEG, got ${bytes.length} undecodable bytes`);
  drawPhoto(context, track(backdrop), SCREEN_FRAME, { fit: 'cover' });
}

async function drawSlidePhoto(
  context: DrawingContext,
  { slide, source }: PlannedSlide,
): Promise<void> {
  const fit = getPhotoFit(slide.kind);
  const decoding = source && decodeForBox(context.graphics, source, SCREEN_FRAME, fit);
  // The title and the closing slide are complete without their cover photo.
  const image = await (slide.kind === 'photo' ? decoding : decoding?.catch(() => null));
  if (!image) {
    return;
  }
  await drawEnlargedBackdrop(context, context.track(image));
  if (slide.mediaFileName !== null) {
    drawPhoto(context, image, SCREEN_FRAME, { fit });
  }
}

function drawScrim({ skia, canvas, track }: DrawingContext, top: number): void {
  const gradient = skia.Shader.MakeLinearGradient(
    skia.Point(0, top),
    skia.Point(0, SCREEN_FRAME.height),
    SCRIM_ALPHAS.map(alpha => skia.Color(colors.scrim + alpha)),
    SCRIM_OFFSETS,
    CLAMP,
  );
  const paint = track(skia.Paint());
  paint.setShader(track(gradient));
  canvas.drawRect(skia.XYWHRect(0, top, SCREEN_FRAME.width, SCREEN_FRAME.height - top), paint);
}

function drawMarker(context: DrawingContext, center: Point): void {
  drawShapes(context, [
    { path: buildCirclePath(center, 8.7), color: colors.accent, opacity: 0.3 },
    { path: buildCirclePath(center, 4.5), color: colors.onPhoto },
    { path: buildCirclePath(center, 3.5), color: colors.accent },
  ]);
}

/** Cast's default receiver shows images and no pages, so a whole slide becomes one JPEG. */
export async function renderCastFrame(
  graphics: Graphics,
  planned: PlannedSlide,
): Promise<EncodedImage> {
  const { slide } = planned;
  const layout = LAYOUTS[slide.kind];
  const textBlocks = await layOutSlideText(graphics, slide, layout.text);
  const textTop = Math.min(...textBlocks.map(({ position }) => position.y));
  const { width, height } = planned.sketch.route.viewport;

  return renderImage(graphics, { ...SCREEN_FRAME, format: 'jpeg' }, async context => {
    const { skia, canvas } = context;
    canvas.clear(skia.Color(colors.scrim));
    await drawSlidePhoto(context, planned);
    drawScrim(context, textTop - layout.scrimPadding);
    for (const { text, position, style } of textBlocks) {
      await drawText(context, text, position, style);
    }

    const sketchScale = layout.sketch.width / width;
    canvas.translate(layout.sketch.x, layout.sketch.y);
    canvas.scale(sketchScale, sketchScale);
    await drawSketch(context, planned.sketch);
    if (slide.marker) {
      drawMarker(context, { x: slide.marker.x * width, y: slide.marker.y * height });
    }
  });
}
