import { getPinAccess, type PinAccess, type PinAttempts } from '@/domain/workerPin';
import type { KeyValueStorage } from '@/services/storage';
import type { Instant } from '@/types/records';

const STORAGE_KEY = 'workerPin';

interface StoredPin extends PinAttempts {
  pin: string;
}

async function loadPin(storage: KeyValueStorage): Promise<StoredPin | null> {
  return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') as StoredPin | null;
}

function savePin(storage: KeyValueStorage, stored: StoredPin): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(stored));
}

export function createPin(storage: KeyValueStorage, pin: string): Promise<void> {
  return savePin(storage, { pin, failureCount: 0, lastFailedAt: null });
}

export function deletePin(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

export async function loadPinAccess(storage: KeyValueStorage, now: Instant): Promise<PinAccess> {
  const stored = await loadPin(storage);
  return stored ? getPinAccess(stored, now) : { status: 'locked' };
}

/** Stores the attempt before it compares `pin`, so that ending the app gives no free attempt. */
export async function verifyPin(
  storage: KeyValueStorage,
  pin: string,
  now: Instant,
): Promise<boolean> {
  const stored = await loadPin(storage);
  if (!stored || getPinAccess(stored, now).status !== 'open') return false;
  await savePin(storage, { ...stored, failureCount: stored.failureCount + 1, lastFailedAt: now });
  return pin === stored.pin;
}
