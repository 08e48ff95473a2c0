import 'react-native-get-random-values';

// Hermes has no TextDecoder, which pdfkit needs. The getter keeps its tables out of start-up.
Object.defineProperty(globalThis, 'TextDecoder', {
  configurable: true,
  get() {
    // The package reads this global while it loads, so the getter is removed first.
    delete globalThis.TextDecoder;
    globalThis.TextDecoder = require('@exodus/bytes/encoding-lite.js').TextDecoder;
    return globalThis.TextDecoder;
  },
});
