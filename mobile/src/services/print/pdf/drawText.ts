import { PIXELS_PER_POINT } from '../../../domain/print/paper';
import type { TextElement } from '../../../domain/print/printPage';
import { alignInFrame } from '../../../domain/print/textBlock';
import { hasAllGlyphs } from '../../../domain/print/textMetrics';
import type { Graphics } from '../../../platform/graphics';
import { measureText, renderText } from '../../images/text';

const HALO_WIDTH_EM = 0.22;
/** Wider than any line, so that Skia does not wrap it. */
const UNBOUNDED_WIDTH_PIXELS = 100_000;

function drawVectorText(pdf: PDFKit.PDFDocument, element: TextElement): void {
  const { text, frame, fontSize, tracking = 0, haloColor, fullStopColor } = element;
  const characterSpacing = tracking * fontSize;
  const options = { lineBreak: false, baseline: 'middle', characterSpacing } as const;
  pdf.font(element.fontFamily).fontSize(fontSize);
  const width = pdf.widthOfString(fullStopColor ? `${text}.` : text, options);
  // The layout ignores kerning, which can widen a line.
  pdf.fontSize(fontSize * Math.min(1, frame.width / width));
  const { x, y } = alignInFrame(element, { width: Math.min(width, frame.width), height: 0 });

  if (haloColor) {
    pdf.save();
    pdf.strokeColor(haloColor).lineWidth(fontSize * HALO_WIDTH_EM);
    pdf.text(text, x, y, { ...options, stroke: true });
    pdf.restore();
  }
  pdf.fillColor(element.color).text(text, x, y, options);
  if (fullStopColor) {
    const fullStopX = x + pdf.widthOfString(text, options) + characterSpacing;
    pdf.fillColor(fullStopColor).text('.', fullStopX, y, options);
  }
}

async function drawRasterText(
  pdf: PDFKit.PDFDocument,
  graphics: Graphics,
  element: TextElement,
): Promise<void> {
  const { text, frame, fontFamily, fontSize, color, fullStopColor } = element;
  const style = { fontFamily, color, fontSize: fontSize * PIXELS_PER_POINT };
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
  const { x, y } = alignInFrame(element, size);
  pdf.image(image.bytes, x, y, size);
  if (fullStopColor) {
    const fullStopFrame = { ...frame, x: x + size.width };
    drawVectorText(pdf, { ...element, text: '', align: 'left', frame: fullStopFrame });
  }
}

/** pdfkit has no font fallback and no bidirectional layout, so Skia draws what the font lacks. */
export async function drawText(
  pdf: PDFKit.PDFDocument,
  graphics: Graphics,
  element: TextElement,
): Promise<void> {
  if (hasAllGlyphs(element.text, element.fontFamily)) {
    drawVectorText(pdf, element);
  } else {
    await drawRasterText(pdf, graphics, element);
  }
}
