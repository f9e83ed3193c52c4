export const MAX_TUNNEL_CODE_LENGTH = 12;

const TUNNEL_CODE_PATTERN = /^[A-Z0-9]+(-[A-Z0-9]+)*$/;
const MAX_DERIVED_CODE_LENGTH = 6;

/** Codes are stored trimmed and in upper case, with a hyphen for each space. */
export function normalizeCode(code: string): string {
  return code.trim().replace(/\s+/g, '-').toUpperCase();
}

/** Returns the normalized `typedCode` if it differs from `currentCode`. A blank keeps the code. */
export function findChangedCode(currentCode: string, typedCode?: string | null): string | null {
  const code = normalizeCode(typedCode ?? '');
  return code === '' || code === currentCode ? null : code;
}

export function isValidTunnelCode(code: string): boolean {
  return code.length <= MAX_TUNNEL_CODE_LENGTH && TUNNEL_CODE_PATTERN.test(code);
}

/** Returns the numbers and the ASCII initials of `name`: "Tunnel 12" gives "T12". */
function getInitials(name: string): string {
  const parts = name.toUpperCase().match(/\b[A-Z]|\d+/g) ?? [];
  return parts.join('').slice(0, MAX_DERIVED_CODE_LENGTH);
}

/** A short name is its own code. Another gives its initials, or else the first free `T<n>`. */
export function deriveTunnelCode(name: string, usedCodes: ReadonlySet<string>): string {
  const code = normalizeCode(name);
  if (code.length <= MAX_DERIVED_CODE_LENGTH && isValidTunnelCode(code)) return code;
  const initials = getInitials(name);
  if (/^[A-Z]/.test(initials) && !usedCodes.has(initials)) return initials;
  let tunnelNumber = 1;
  while (usedCodes.has(`T${tunnelNumber}`)) tunnelNumber += 1;
  return `T${tunnelNumber}`;
}

export function formatRowCode(rowIndex: number): string {
  return `R${rowIndex}`;
}

export function formatBagNumber(position: number): string {
  return String(position).padStart(2, '0');
}

export function formatBagCode(tunnelCode: string, rowIndex: number, position: number): string {
  return `${tunnelCode}-${formatRowCode(rowIndex)}-B${formatBagNumber(position)}`;
}

/** "T1-R1-B01 – B20" */
export function formatBagRange(
  tunnelCode: string,
  rowIndex: number,
  firstPosition: number,
  lastPosition: number,
): string {
  const firstCode = formatBagCode(tunnelCode, rowIndex, firstPosition);
  return firstPosition === lastPosition
    ? firstCode
    : `${firstCode} – B${formatBagNumber(lastPosition)}`;
}

export function formatPlantCode(bagCode: string, seq: number): string {
  return `${bagCode}-${seq}`;
}

/** The end of the batch id separates batches whose names have the same initials. */
export function formatUnplacedPlantCode(batch: { id: string; name: string }, seq: number): string {
  return `${getInitials(batch.name) || 'P'}-${batch.id.slice(-5).toUpperCase()}-${seq}`;
}
