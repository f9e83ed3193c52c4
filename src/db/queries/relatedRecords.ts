import { groupBy } from '@/domain/collections';
import { FIELD_NAMES, getReferencedType, type RecordSnapshot } from '@/domain/recordFields';
import type { RecipeItems, RecordType } from '@/types/records';

import type { Db } from '../types';
import { listRecordsByIds } from './records';

/** Records by id. */
export type RelatedRecords = Partial<Record<string, RecordSnapshot>>;

export interface RecordReference {
  type: RecordType;
  id: string;
}

export function listReferences(snapshot: RecordSnapshot): RecordReference[] {
  const recipeItems = (snapshot.fields.items ?? []) as RecipeItems;
  const references = recipeItems.map(({ productId }): RecordReference => ({
    type: 'product',
    id: productId,
  }));
  for (const name of FIELD_NAMES) {
    const id = snapshot.fields[name];
    if (typeof id !== 'string') continue;
    const type = getReferencedType(snapshot, name);
    if (type) references.push({ type, id });
  }
  return references;
}

/** Loads `references` and the records that they point to in turn, with one query per type and level. */
export async function getRelatedRecords(
  db: Db,
  references: readonly RecordReference[],
): Promise<RelatedRecords> {
  const related: RelatedRecords = {};
  let missing = references;
  while (missing.length > 0) {
    const loaded: RecordSnapshot[] = [];
    for (const [type, group] of groupBy(missing, (reference) => reference.type)) {
      const ids = group.map((reference) => reference.id);
      for (const fields of await listRecordsByIds(db, type, ids)) {
        related[fields.id] = { type, fields };
        loaded.push({ type, fields });
      }
    }
    missing = loaded.flatMap(listReferences).filter(({ id }) => !related[id]);
  }
  return related;
}
