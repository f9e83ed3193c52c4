import type { PermissionService, PermissionState } from '@/services/permissions';

/** Keeps the state in `localStorage["permission.<name>"]`, where it can be set to `blocked`. */
export function createPermissionStandIn(name: 'camera' | 'notifications'): PermissionService {
  const key = `permission.${name}`;
  return {
    getPermission: async () =>
      (localStorage.getItem(key) as PermissionState | null) ?? 'undetermined',
    async requestPermission() {
      localStorage.setItem(key, 'granted');
      return 'granted';
    },
  };
}
