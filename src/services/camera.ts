import type { ComponentType, Ref } from 'react';

import type { PermissionService } from './permissions';

export interface CameraHandle {
  /** Returns the URI of a temporary image file. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn?: boolean;
  /** `takePicture` works only after this call. */
  onReady?: () => void;
  onError?: () => void;
  /** Turns QR scanning on. It is called for every frame that shows a code. */
  onCodeScanned?: (text: string) => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the image of the back camera. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Returns the URI of the chosen image, or `null` when the user cancels. */
  pickFromGallery(): Promise<string | null>;
}
