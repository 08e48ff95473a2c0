import { invariant } from 'es-toolkit';

import {
  type DrawingElement,
  getViewBox,
  type GradientElement,
  type PageElement,
  type PhotoElement,
  type Placement,
  type Shape,
} from '../../../domain/print/printPage';
import { drawText } from './drawText';
import type { PdfContext } from './pdfContext';

function drawPhoto({ pdf, images }: PdfContext, element: PhotoElement): void {
  const { x, y, width, height } = element.frame;
  const jpeg = images.get(element);
  invariant(jpeg, `images must hold the photo ${element.photo.id}`);
  pdf.image(jpeg, x, y, { width, height });
}

async function drawShape({ pdf, checkpoint }: PdfContext, shape: Shape): Promise<void> {
  const { path, color, strokeWidth, dash, opacity } = shape;
  pdf
    .save()
    .fillColor(color, opacity)
    .strokeColor(color, opacity)
    .lineWidth(strokeWidth ?? 0);
  if (dash) {
    pdf.dash(dash[0], { space: dash[1] });
  }
  // Parsing a whole coastline at once would block the UI.
  for (const subpath of path.match(/M[^M]+/g) ?? []) {
    pdf.path(subpath);
    await checkpoint();
  }
  if (strokeWidth === undefined) {
    pdf.fill();
  } else {
    pdf.stroke();
  }
  pdf.restore();
}

async function drawShapes(context: PdfContext, element: DrawingElement): Promise<void> {
  const { pdf } = context;
  const { frame, shapes } = element;
  const viewBox = getViewBox(element);
  pdf.translate(frame.x, frame.y).rect(0, 0, frame.width, frame.height).clip();
  pdf.scale(frame.width / viewBox.width).translate(-viewBox.x, -viewBox.y);
  for (const shape of shapes.filter(({ path }) => path !== '')) {
    await drawShape(context, shape);
  }
}

function drawGradient(pdf: PDFKit.PDFDocument, { frame, color, opacities }: GradientElement): void {
  const gradient = pdf.linearGradient(frame.x, frame.y, frame.x, frame.y + frame.height);
  opacities.forEach((opacity, index) =>
    gradient.stop(index / (opacities.length - 1), color, opacity),
  );
  pdf.fillColor(gradient).rect(frame.x, frame.y, frame.width, frame.height).fill();
}

async function drawElement(context: PdfContext, element: PageElement): Promise<void> {
  switch (element.kind) {
    case 'photo':
      return drawPhoto(context, element);
    case 'text':
      return drawText(context, element);
    case 'drawing':
      return drawShapes(context, element);
    case 'gradient':
      return drawGradient(context.pdf, element);
  }
}

export async function drawPlacement(context: PdfContext, placement: Placement): Promise<void> {
  const { pdf, checkpoint } = context;
  const { page, x, y, isRotated } = placement;
  pdf.save().translate(x, y).lineCap('round').lineJoin('round');
  if (isRotated) {
    pdf.translate(page.height, 0).rotate(90);
  }
  for (const element of page.elements) {
    await checkpoint();
    pdf.save();
    await drawElement(context, element);
    pdf.restore();
  }
  pdf.restore();
}
