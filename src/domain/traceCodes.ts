/** Omits 0, 1 and the letters that resemble a digit or another letter. */
const ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
const CODE_LENGTH = 8;

/** The last 40 bits of a UUIDv7 are random. */
const RANDOM_HEX_DIGIT_COUNT = 10;

/** Encodes the random bits of `pickingId`, so that offline phones need no shared counter. */
export function createTraceCode(pickingId: string): string {
  const randomValue = parseInt(pickingId.slice(-RANDOM_HEX_DIGIT_COUNT), 16);
  return Array.from({ length: CODE_LENGTH }, (_, index) =>
    ALPHABET.charAt(Math.floor(randomValue / ALPHABET.length ** index) % ALPHABET.length),
  ).join('');
}
