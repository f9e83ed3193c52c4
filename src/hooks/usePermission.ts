import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionState } from '@/services/permissions';

import { useServices } from './useServices';

export interface Permission {
  /** Undefined while it is being read. */
  state: PermissionState | undefined;
  /** Shows the system's prompt, or the phone's settings when the system no longer asks. */
  requestAccess: () => Promise<void>;
}

export function usePermission(serviceName: 'camera' | 'notifications'): Permission {
  const { device, [serviceName]: service } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const { data: state, refetch } = useQuery({
    queryKey,
    queryFn: () => service.getPermission(),
    staleTime: 0,
  });
  useEffect(() => device.subscribeToForeground(() => void refetch()), [device, refetch]);

  return {
    state,
    async requestAccess() {
      if (state === 'blocked') await device.openSystemSettings();
      else queryClient.setQueryData(queryKey, await service.requestPermission());
    },
  };
}
