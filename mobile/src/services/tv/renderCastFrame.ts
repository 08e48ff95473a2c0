import type { TileMode } from '@shopify/react-native-skia';
import { invariant } from 'es-toolkit';

import { buildCirclePath } from '../../domain/print/shapes';
import type { PlannedSlide } from '../../domain/tv/planShow';
import type { Slide, SlideKind } from '../../domain/tv/showFormat';
import { SKETCH_SIZE } from '../../domain/tv/showSketches';
import type { Graphics } from '../../platform/graphics';
import { darkColors as colors } from '../../theme/colors';
import { drawImage } from '../images/drawPhoto';
import type { PhotoFit } from '../images/geometry';
import { type DrawingContext, type EncodedImage, renderImage } from '../images/renderImage';
import { drawShapes } from '../share/drawShapes';
import { drawSketch } from './drawSketch';
import { drawSlideText, type TextArea } from './drawSlideText';
import { getPhotoFit, renderSlidePhoto, SCREEN_FRAME, type SlideImages } from './renderSlidePhoto';

const CLAMP: TileMode.Clamp = 0;
/** The alpha, in hexadecimal, at each offset from the top of the scrim. */
const SCRIM_ALPHAS = ['00', '29', '9e', 'e0'];
const SCRIM_OFFSETS = [0, 0.2, 0.52, 1];

interface FrameLayout {
  scrimTop: number;
  text: TextArea;
  sketch: { x: number; y: number; width: number };
}

const MEDIA_LAYOUT: FrameLayout = {
  scrimTop: 520,
  text: { left: 92, bottom: 1000, maxWidth: 1250, fontSize: 38 },
  sketch: { x: 1405, y: 704, width: 430 },
};

/** In pixels: viewer/slide.css at 1920×1080. */
const LAYOUTS: Record<SlideKind, FrameLayout> = {
  photo: MEDIA_LAYOUT,
  video: MEDIA_LAYOUT,
  title: { ...MEDIA_LAYOUT, scrimTop: 270, text: { ...MEDIA_LAYOUT.text, fontSize: 50 } },
  closing: {
    scrimTop: -SCREEN_FRAME.height,
    text: { ...MEDIA_LAYOUT.text, bottom: 648, maxWidth: 790 },
    sketch: { x: 975, y: 248, width: 860 },
  },
};

function drawJpeg(context: DrawingContext, bytes: Uint8Array, fit: PhotoFit): void {
  const { skia, track } = context;
  const image = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(bytes)));
  invariant(image, `bytes must be a JPEG, got ${bytes.length} undecodable bytes`);
  drawImage(context, track(image), SCREEN_FRAME, { fit });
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

function drawMarker(context: DrawingContext, marker: NonNullable<Slide['marker']>): void {
  const center = { x: marker.x * SKETCH_SIZE.width, y: marker.y * SKETCH_SIZE.height };
  drawShapes(context, [
    { path: buildCirclePath(center, 8.7), color: colors.accent, opacity: 0.3 },
    { path: buildCirclePath(center, 4.5), color: colors.onPhoto },
    { path: buildCirclePath(center, 3.5), color: colors.accent },
  ]);
}

/** The title and the closing slide are complete without their cover photo. */
async function renderImages(
  graphics: Graphics,
  { slide, source }: PlannedSlide,
): Promise<SlideImages | null> {
  if (!source) {
    return null;
  }
  const rendering = renderSlidePhoto(graphics, source, getPhotoFit(slide.kind));
  return slide.kind === 'photo' ? rendering : rendering.catch(() => null);
}

/** Cast's default receiver shows images and no pages, so a whole slide becomes one JPEG. */
export async function renderCastFrame(
  graphics: Graphics,
  planned: PlannedSlide,
): Promise<EncodedImage> {
  const { slide } = planned;
  const layout = LAYOUTS[slide.kind];
  const images = await renderImages(graphics, planned);

  return renderImage(graphics, { ...SCREEN_FRAME, format: 'jpeg' }, async context => {
    const { skia, canvas } = context;
    canvas.clear(skia.Color(colors.scrim));
    if (images) {
      drawJpeg(context, images.backdrop, 'cover');
    }
    if (images && slide.mediaFileName) {
      drawJpeg(context, images.photo, getPhotoFit(slide.kind));
    }
    drawScrim(context, layout.scrimTop);
    await drawSlideText(context, slide, layout.text);

    const sketchScale = layout.sketch.width / SKETCH_SIZE.width;
    canvas.translate(layout.sketch.x, layout.sketch.y);
    canvas.scale(sketchScale, sketchScale);
    await drawSketch(context, planned.sketch);
    if (slide.marker) {
      drawMarker(context, slide.marker);
    }
  });
}
