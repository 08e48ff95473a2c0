import { PIXELS_PER_POINT } from '../../../domain/print/paper';
import type { TextElement } from '../../../domain/print/printPage';
import { alignInFrame } from '../../../domain/print/textBlock';
import { hasAllGlyphs, measureTextWidth } from '../../../domain/print/textMetrics';
import { measureText, renderText } from '../../images/text';
import { drawMaskedImage } from './drawMaskedImage';
import { getFontFeatures } from './loadFont';
import type { PdfContext } from './pdfContext';

const HALO_WIDTH_EM = 0.22;
/** Wider than any line, so that Skia does not wrap it. */
const UNBOUNDED_WIDTH_PIXELS = 100_000;

async function drawVectorText({ pdf, getFont }: PdfContext, element: TextElement): Promise<void> {
  const { text, fontSize, tracking = 0, haloColor, fullStopColor } = element;
  const characterSpacing = tracking * fontSize;
  // @types/pdfkit lacks the object form of this option.
  const features = getFontFeatures(element.fontFamily) as PDFKit.Mixins.TextOptions['features'];
  const options = { lineBreak: false, baseline: 'middle', characterSpacing, features } as const;
  const width = measureTextWidth(fullStopColor ? `${text}.` : text, element) * fontSize;
  pdf.font(await getFont(element.fontFamily)).fontSize(fontSize);
  const { x, y } = alignInFrame(element, { width, height: 0 });

  if (haloColor) {
    pdf.save();
    pdf.strokeColor(haloColor).lineWidth(fontSize * HALO_WIDTH_EM);
    pdf.text(text, x, y, { ...options, stroke: true });
    pdf.restore();
  }
  pdf.fillColor(element.color).text(text, x, y, options);
  if (fullStopColor) {
    pdf.fillColor(fullStopColor).text('.', pdf.x + characterSpacing, y, options);
  }
}

async function drawRasterText({ pdf, graphics }: PdfContext, element: TextElement): Promise<void> {
  const { text, frame, fontFamily, fontSize, color, fullStopColor } = element;
  const style = { fontFamily, color, fullStopColor, fontSize: fontSize * PIXELS_PER_POINT };
  const metrics = await measureText(graphics, text, { ...style, maxWidth: UNBOUNDED_WIDTH_PIXELS });
  const image = await renderText(graphics, text, {
    ...style,
    maxWidth: Math.ceil(metrics.width) + 2,
    // Leaves room for the tall marks of Arabic, Thai and Devanagari.
    lineHeight: style.fontSize * 2,
  });
  // The layout only estimates the width of a system font, so a wider line shrinks to its frame.
  const scale = Math.min(1 / PIXELS_PER_POINT, frame.width / image.width);
  const size = { width: image.width * scale, height: image.height * scale };
  drawMaskedImage(pdf, image, alignInFrame(element, size));
}

/** pdfkit has no font fallback and no bidirectional layout, so Skia draws what the font lacks. */
export async function drawText(context: PdfContext, element: TextElement): Promise<void> {
  if (hasAllGlyphs(element.text, element.fontFamily)) {
    await drawVectorText(context, element);
  } else {
    await drawRasterText(context, element);
  }
}
