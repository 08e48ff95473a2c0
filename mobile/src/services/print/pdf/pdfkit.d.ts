// @types/pdfkit predates the releases that run without Node's Buffer.
declare namespace PDFKit.Mixins {
  interface PDFImage {
    image(src: Uint8Array, x: number, y: number, options: ImageOption): this;
  }
}
