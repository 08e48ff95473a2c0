import type { Frame } from '../../../domain/print/printPage';
import type { MaskedImage } from '../../images/renderMaskedImage';

/** pdfkit reads transparency only from a PNG, which takes Hermes 300 ms for one line of text. */
export function drawMaskedImage(pdf: PDFKit.PDFDocument, image: MaskedImage, frame: Frame): void {
  const sharedEntries = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.width,
    Height: image.height,
    BitsPerComponent: 8,
  };
  const mask = pdf.ref({ ...sharedEntries, ColorSpace: 'DeviceGray' });
  mask.end(image.alphas);
  const jpeg = pdf.ref({
    ...sharedEntries,
    ColorSpace: 'DeviceRGB',
    Filter: 'DCTDecode',
    SMask: mask,
  });
  jpeg.end(image.bytes);

  const name = `Masked${jpeg.id}`;
  Object.assign(pdf.page.xobjects, { [name]: jpeg });
  // An image fills the unit square, whose y axis points up.
  pdf.save().transform(frame.width, 0, 0, -frame.height, frame.x, frame.y + frame.height);
  pdf.addContent(`/${name} Do`).restore();
}
