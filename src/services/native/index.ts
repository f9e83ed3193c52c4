import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '..';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { device } from './device';
import { documents } from './documents';
import { files } from './files';
import { readFontFile } from './fontFiles';
import { loadFonts } from './fonts';
import { ids } from './ids';
import { images } from './images';
import { createServerConnection, network } from './network';
import { createNotificationService } from './notifications';
import { secureStorage } from './secureStorage';
import { getServerUrl } from './serverUrl';
import { sqlite } from './sqlite';

export function createNativeServices(): Services {
  return {
    crashReporter: createCrashReporter(),
    camera,
    clock: { now: Date.now },
    DateTimePicker,
    device,
    documents,
    files,
    fonts: { loadFonts, readFontFile },
    ids,
    images,
    network,
    notifications: createNotificationService(),
    secureStorage,
    server: createServerConnection(getServerUrl()),
    settingsStorage: AsyncStorage,
    sqlite,
  };
}
