import type { DeviceService } from '@/services/device';
import type { NetworkService } from '@/services/network';

function subscribeToEvents(
  target: EventTarget,
  eventNames: string[],
  listener: () => void,
): () => void {
  const controller = new AbortController();
  eventNames.forEach((name) =>
    target.addEventListener(name, listener, { signal: controller.signal }),
  );
  return () => controller.abort();
}

export const network: NetworkService = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
};

export const device: DeviceService = {
  appVersion: 'preview',
  getLanguageCodes: () => navigator.languages.map((tag) => tag.slice(0, 2)),
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => {
      if (!document.hidden) listener();
    }),
  applyTheme(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  hideSplashScreen: () => undefined,
  openSystemSettings: async () => alert('A phone opens its settings here.'),
  playConfirmationHaptic: () => undefined,
};
