import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';
import { ids } from '@/services/native/ids';
import { images } from '@/services/native/images';
import { createServerConnection } from '@/services/native/network';
import { sqlite } from '@/services/native/sqlite';

import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { device, network } from './device';
import { documents } from './documents';
import { files } from './files';
import { fonts } from './fonts';
import { notifications } from './notifications';

/** SQLite, image resizing and the server connection are the app's own; the rest are stand-ins. */
export function createBrowserServices(serverUrl: string): Services {
  return {
    camera,
    clock: { now: () => Date.now() },
    crashReporter: { reportError: (error) => console.error(error), setAccountId: () => undefined },
    DateTimePicker,
    device,
    documents,
    files,
    fonts,
    ids,
    images,
    network,
    notifications,
    secureStorage: AsyncStorage,
    server: createServerConnection(serverUrl),
    settingsStorage: AsyncStorage,
    sqlite,
  };
}
