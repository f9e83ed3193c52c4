import { useState } from 'react';

import type { FarmDatabase } from '@/db/database';
import { getSyncState } from '@/db/queries/syncState';
import { useDatabase } from '@/hooks/useFarm';

/** Like `useDatabase`, but saving over what was pulled since the form opened becomes a conflict. */
export function useFormDatabase(): Pick<FarmDatabase, 'read' | 'write'> {
  const database = useDatabase();
  const [initialState] = useState(() => database.read(getSyncState));
  return {
    read: (query) => database.read(query),
    write: async (command) => database.write(command, (await initialState).cursor ?? ''),
  };
}
