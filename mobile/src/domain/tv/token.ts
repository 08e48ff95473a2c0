/** Hermes gets it from polyfills.js, and React Native's types do not declare it. */
declare const crypto: { getRandomValues(array: Uint32Array): Uint32Array };

const DIGIT_COUNT = 6;
const TOKEN_COUNT = 10 ** DIGIT_COUNT;
/** The largest multiple of `TOKEN_COUNT` in 32 bits. A value from here would favour low tokens. */
const REJECTION_THRESHOLD = 2 ** 32 - (2 ** 32 % TOKEN_COUNT);

export function createShowToken(): string {
  let value: number;
  do {
    value = crypto.getRandomValues(new Uint32Array(1))[0];
  } while (value >= REJECTION_THRESHOLD);
  return String(value % TOKEN_COUNT).padStart(DIGIT_COUNT, '0');
}
