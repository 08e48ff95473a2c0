// @types/pdfkit predates the releases that run without Node's Buffer and take a fontkit font.
declare namespace PDFKit.Mixins {
  interface PDFImage {
    image(src: Uint8Array, x: number, y: number, options: ImageOption): this;
  }
  interface PDFFont {
    font(src: import('fontkit/core').Font): this;
  }
}
