import { useEffect, useEffectEvent, useState } from 'react';

/** Opens a resource on mount and closes it on unmount. A failure goes to the error boundary. */
export function useResource<Resource>(
  open: () => Promise<Resource>,
  close?: (resource: Resource) => Promise<void>,
): Resource | undefined {
  const [state, setState] = useState<{ resource?: Resource; error?: unknown }>({});
  const openResource = useEffectEvent(() => {
    const opening = open();
    opening.then(
      (resource) => setState({ resource }),
      (error: unknown) => setState({ error }),
    );
    return () => void opening.then(close, () => undefined);
  });
  useEffect(() => openResource(), []);

  if (state.error) throw state.error;
  return state.resource;
}
