import type { CameraService } from './camera';
import type { Clock, IdGenerator } from './clock';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { DeviceService } from './device';
import type { DocumentService } from './documents';
import type { FileService, ImageService } from './files';
import type { FontService } from './fonts';
import type { NetworkService, ServerConnection } from './network';
import type { NotificationService } from './notifications';
import type { SqliteService } from './sqlite';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export interface Services {
  camera: CameraService;
  clock: Clock;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePickerComponent;
  device: DeviceService;
  documents: DocumentService;
  files: FileService;
  fonts: FontService;
  ids: IdGenerator;
  images: ImageService;
  network: NetworkService;
  notifications: NotificationService;
  secureStorage: KeyValueStorage;
  server: ServerConnection;
  settingsStorage: KeyValueStorage;
  sqlite: SqliteService;
}
