import type { PermissionState } from '../permissions';

interface PermissionResponse {
  status: string;
  canAskAgain: boolean;
}

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted' || status === 'undetermined') return status;
  return canAskAgain ? 'denied' : 'blocked';
}
