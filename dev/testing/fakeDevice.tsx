import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services';
import type { CameraPreviewProps } from '@/services/camera';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import type { SharedFile } from '@/services/documents';
import type { Reminder } from '@/services/notifications';
import type { PermissionService, PermissionState } from '@/services/permissions';
import type { StorageServices } from '@/sync/localFarm';

import { createMemoryStorage, encodeDataUri } from '../node/services';

const PICTURE_URI = encodeDataUri(Uint8Array.of(1, 2, 3));

type PermissionName = 'camera' | 'notifications';
type EventName = 'network' | 'foreground' | 'reminderTap';

/** Scan with `fireEvent(screen.getByTestId('camera'), 'codeScanned', text)`. */
function FakeCamera({ ref, onReady, ...handlers }: CameraPreviewProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePicture: async () => PICTURE_URI }));
  useEffect(() => onReady?.(), [onReady]);
  return <View testID="camera" {...handlers} />;
}

/** Pick with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return <View testID="date-time-picker" {...props} />;
}

/** The device around a screen test. The test sets its state and reads what the app did to it. */
export class FakeDevice {
  /** Offline by default, so that no sync runs behind a test. */
  isOnline = false;
  readonly permissions: Record<PermissionName, PermissionState> = {
    camera: 'granted',
    notifications: 'granted',
  };
  permissionAnswer: PermissionState = 'granted';
  reminders: Reminder[] = [];
  hasOpenedSystemSettings = false;
  readonly documents: { html: string; fileName?: string }[] = [];
  readonly sharedFiles: SharedFile[] = [];
  /** Makes printing and sharing fail. */
  documentError: Error | null = null;
  readonly reportedErrors: unknown[] = [];

  private readonly settingsStorage = createMemoryStorage();
  private readonly listeners = {
    network: new Set<() => void>(),
    foreground: new Set<() => void>(),
    reminderTap: new Set<() => void>(),
  };

  emitEvent(name: EventName): void {
    [...this.listeners[name]].forEach((listener) => listener());
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.emitEvent('network');
  }

  createServices(storage: StorageServices): Services {
    return {
      ...storage,
      settingsStorage: this.settingsStorage,
      DateTimePicker: FakeDateTimePicker,
      camera: {
        ...this.createPermission('camera'),
        Preview: FakeCamera,
        pickFromGallery: async () => PICTURE_URI,
      },
      crashReporter: {
        reportError: (error) => this.reportedErrors.push(error),
        setAccountId: () => undefined,
      },
      fonts: { loadFonts: async () => undefined, readFontFile: async () => new Uint8Array() },
      device: {
        appVersion: 'test',
        getLanguageCodes: () => ['en'],
        subscribeToForeground: (listener) => this.subscribeToEvent('foreground', listener),
        applyTheme: () => undefined,
        hideSplashScreen: () => undefined,
        playConfirmationHaptic: () => undefined,
        openSystemSettings: async () => {
          this.hasOpenedSystemSettings = true;
        },
      },
      documents: {
        printHtml: (html) => this.recordOutput(this.documents, { html }),
        sharePdf: (html, fileName) => this.recordOutput(this.documents, { html, fileName }),
        shareFile: (file) => this.recordOutput(this.sharedFiles, file),
      },
      network: {
        subscribe: (listener) => {
          listener(this.isOnline);
          return this.subscribeToEvent('network', () => listener(this.isOnline));
        },
      },
      notifications: {
        ...this.createPermission('notifications'),
        configureChannel: async () => undefined,
        subscribeToTaps: (listener) => this.subscribeToEvent('reminderTap', listener),
        replaceReminders: async (reminders) => {
          this.reminders = reminders;
        },
      },
    };
  }

  private subscribeToEvent(name: EventName, listener: () => void): () => void {
    this.listeners[name].add(listener);
    return () => void this.listeners[name].delete(listener);
  }

  private async recordOutput<Output>(outputs: Output[], output: Output): Promise<void> {
    if (this.documentError) throw this.documentError;
    outputs.push(output);
  }

  private createPermission(name: PermissionName): PermissionService {
    return {
      getPermission: async () => this.permissions[name],
      requestPermission: async () => (this.permissions[name] = this.permissionAnswer),
    };
  }
}
