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
import type { Graphics } from '../../../platform/graphics';
import type { PageImages } from '../renderPageImages';
import { drawText } from './drawText';

export interface PdfContext {
  pdf: PDFKit.PDFDocument;
  graphics: Graphics;
  images: PageImages;
}

function drawPhoto({ pdf, images }: PdfContext, element: PhotoElement): void {
  const { x, y, width, height } = element.frame;
  const jpeg = images.get(element);
  invariant(jpeg, `images must hold the photo ${element.photo.id}`);
  pdf.image(jpeg, x, y, { width, height });
}

function drawShape(pdf: PDFKit.PDFDocument, shape: Shape): void {
  const { path, color, strokeWidth, dash, opacity } = shape;
  pdf.save();
  if (dash) {
    pdf.dash(dash[0], { space: dash[1] });
  }
  if (strokeWidth === undefined) {
    pdf.fillColor(color, opacity).path(path).fill();
  } else {
    pdf.strokeColor(color, opacity).lineWidth(strokeWidth).path(path).stroke();
  }
  pdf.restore();
}

function drawShapes(pdf: PDFKit.PDFDocument, element: DrawingElement): void {
  const { frame, shapes } = element;
  const viewBox = getViewBox(element);
  pdf.translate(frame.x, frame.y).rect(0, 0, frame.width, frame.height).clip();
  pdf.scale(frame.width / viewBox.width).translate(-viewBox.x, -viewBox.y);
  shapes.filter(shape => shape.path !== '').forEach(shape => drawShape(pdf, shape));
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
      return drawText(context.pdf, context.graphics, element);
    case 'drawing':
      return drawShapes(context.pdf, element);
    case 'gradient':
      return drawGradient(context.pdf, element);
  }
}

export async function drawPlacement(context: PdfContext, placement: Placement): Promise<void> {
  const { pdf } = context;
  const { page, x, y, isRotated } = placement;
  pdf.save().translate(x, y).lineCap('round').lineJoin('round');
  if (isRotated) {
    pdf.translate(page.height, 0).rotate(90);
  }
  for (const element of page.elements) {
    pdf.save();
    await drawElement(context, element);
    pdf.restore();
  }
  pdf.restore();
}
