import type { PermissionState } from '../permissions';

interface PermissionResponse {
  status: string;
  granted: boolean;
  canAskAgain: boolean;
}

export function toPermissionState({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
