import { useImperativeHandle, useState, type ReactNode } from 'react';

import type { CameraPreviewProps, CameraService } from '@/services/camera';

import { createPermissionStandIn } from './permissions';

/** Draws foliage at a camera's resolution, so that the app has something to scale down. */
function drawPicture(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 2400 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = 'darkgreen';
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (let index = 0; index < 90; index += 1) {
    context.fillStyle = `hsl(${100 + Math.random() * 40} 50% ${22 + index / 3}%)`;
    context.beginPath();
    context.ellipse(
      Math.random() * canvas.width,
      Math.random() * canvas.height,
      300,
      110,
      Math.random() * Math.PI,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  return canvas.toDataURL('image/jpeg');
}

/** Shows a drawn picture. Text entered in its input counts as a scanned QR code. */
function CameraPreview({ ref, onReady, onCodeScanned }: CameraPreviewProps): ReactNode {
  const [pictureUri] = useState(drawPicture);
  useImperativeHandle(ref, () => ({ takePicture: async () => pictureUri }));
  return (
    <div style={{ position: 'absolute', inset: 0 }}>
      <img
        src={pictureUri}
        alt=""
        onLoad={onReady}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
      {onCodeScanned && (
        <form
          action={(data) => onCodeScanned(String(data.get('code')))}
          style={{ position: 'absolute', top: 8, left: 16, zIndex: 1 }}
        >
          <label
            style={{ background: 'white', color: 'black', padding: 4, font: '12px sans-serif' }}
          >
            QR code content <input name="code" style={{ background: 'white' }} />
          </label>
        </form>
      )}
    </div>
  );
}

function pickFromGallery(): Promise<string | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const camera: CameraService = {
  ...createPermissionStandIn('camera'),
  Preview: CameraPreview,
  pickFromGallery,
};
