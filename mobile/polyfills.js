import 'react-native-get-random-values';

// Hermes has no TextDecoder, which pdfkit needs. The package loads on first use, not at start-up.
globalThis.TextDecoder ??= function TextDecoder(label, options) {
  const encoding = require('@exodus/bytes/encoding-lite.js');
  return new encoding.TextDecoder(label, options);
};
