import { desc } from 'drizzle-orm';

import { subsidies, type Subsidy } from '../schema';
import { isNotDeleted } from '../sql';
import type { Db } from '../types';

export function listSubsidies(db: Db): Promise<Subsidy[]> {
  return db
    .select()
    .from(subsidies)
    .where(isNotDeleted(subsidies))
    .orderBy(desc(subsidies.date), desc(subsidies.id));
}
