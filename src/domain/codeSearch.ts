/** The parts of a bag or plant code. A part that was not typed matches anything. */
export interface CodeLocation {
  tunnelCode?: string;
  rowIndex?: number;
  position?: number;
  seq?: number;
}

const SEPARATORS = /[\s.,/·–—-]+/;

/** What follows the tunnel code: row, bag and seq, each optional, then a letter still unfinished. */
const LOCATION_PATTERN = /^(?:(?:-?R-?|-)(\d+))?(?:(?:-?B-?|-)(\d+))?(?:-(\d+))?(?:-?[RB])?$/;

export function splitSearchWords(searchText: string): string[] {
  return searchText.split(SEPARATORS).filter((word) => word !== '');
}

/** Returns `searchText` in upper case and without separators. */
export function toCompactCode(searchText: string): string {
  return splitSearchWords(searchText).join('').toUpperCase();
}

function parseLocationSuffix(suffix: string): CodeLocation | null {
  const match = LOCATION_PATTERN.exec(suffix);
  if (!match) return null;
  const [rowIndex, position, seq] = match
    .slice(1)
    .map((digits) => (digits ? Number(digits) : undefined));
  return { rowIndex, position, seq };
}

/** Matches `tunnelCode` at the start of a text, with or without hyphens between its parts. */
function buildPrefixPattern(tunnelCode: string): RegExp {
  const parts = tunnelCode.toUpperCase().match(/[A-Z]+|\d+/g) ?? [];
  return new RegExp(`^${parts.join('-?')}`);
}

/** Reads "t3 r4 b17", "t3r4b7", "t3 4 17" or "r4 b17". The longest of `tunnelCodes` that fits wins. */
export function parseCodeLocation(
  searchText: string,
  tunnelCodes: readonly string[],
): CodeLocation | null {
  const text = splitSearchWords(searchText).join('-').toUpperCase();
  for (const tunnelCode of [...tunnelCodes].sort((a, b) => b.length - a.length)) {
    const prefix = buildPrefixPattern(tunnelCode).exec(text)?.[0];
    const location = prefix && parseLocationSuffix(text.slice(prefix.length));
    if (location) return { ...location, tunnelCode };
  }
  return /\d/.test(text) ? parseLocationSuffix(text) : null;
}

export function isSingleBag({ tunnelCode, rowIndex, position }: CodeLocation): boolean {
  return tunnelCode !== undefined && rowIndex !== undefined && position !== undefined;
}
