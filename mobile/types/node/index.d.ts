// @types/pdfkit references Node's types for one class. This file replaces them, so that
// `Buffer`, `process` and the rest of Node stay errors in the app.
declare module 'stream' {
  interface Readable {
    on(event: 'data', listener: (chunk: Uint8Array) => void): this;
    on(event: 'end', listener: () => void): this;
  }
}
