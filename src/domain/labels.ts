/** 20 pages of bag labels. It bounds the memory that a phone needs to render one document. */
export const MAX_LABELS_PER_PRINT = 600;

/** The grid of one A4 page, for each record type that has a printed label. */
export const LABEL_GRIDS = {
  bag: { columnCount: 5, rowCount: 6 },
  row: { columnCount: 3, rowCount: 4 },
  tunnel: { columnCount: 1, rowCount: 1 },
};

const LABEL_TYPES = ['tunnel', 'row', 'bag', 'plant'] as const;
const PAYLOAD_PATTERN = /^ankura:([a-z]):([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export type PrintedLabelType = keyof typeof LABEL_GRIDS;

/** What a QR code holds. An id, unlike a code, never changes. */
export interface LabelReference {
  type: (typeof LABEL_TYPES)[number];
  id: string;
}

/** Upper case fits the QR alphanumeric mode, which needs fewer modules than the byte mode. */
export function encodeLabel({ type, id }: LabelReference): string {
  return `ankura:${type.charAt(0)}:${id}`.toUpperCase();
}

/** Returns `null` when `payload` was not made by `encodeLabel`. */
export function decodeLabel(payload: string): LabelReference | null {
  const [, initial, id] = PAYLOAD_PATTERN.exec(payload.toLowerCase()) ?? [];
  const type = LABEL_TYPES.find((candidate) => candidate.charAt(0) === initial);
  return type && id ? { type, id } : null;
}

export function countLabelsPerPage(type: PrintedLabelType): number {
  return LABEL_GRIDS[type].columnCount * LABEL_GRIDS[type].rowCount;
}

export function countLabelPages(type: PrintedLabelType, labelCount: number): number {
  return Math.ceil(labelCount / countLabelsPerPage(type));
}

export function countPrintParts(labelCount: number): number {
  return Math.ceil(labelCount / MAX_LABELS_PER_PRINT);
}
