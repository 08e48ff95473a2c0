// Hermes has this global, and React Native's types omit it.
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
