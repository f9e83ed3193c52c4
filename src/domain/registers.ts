import { indexById } from './collections';
import type { DateRange } from './dates';

export const REGISTER_TYPES = ['pesticide', 'fertilizer', 'harvest', 'stock'] as const;

export interface RegisterFilter {
  range: DateRange;
  /** Null means all tunnels. */
  tunnelId: string | null;
}

/** Returns `lines` in the order of `ids`. */
export function sortByIds<Line extends { id: string }>(
  lines: readonly Line[],
  ids: readonly string[],
): Line[] {
  const linesById = indexById(lines);
  return ids.flatMap((id) => linesById.get(id) ?? []);
}
