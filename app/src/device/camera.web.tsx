import { MAX_PHOTO_BYTES, PHOTO_SIDE } from '@hct/domain/meals';
import type { ReactElement } from 'react';
import { Button } from '../components';
import type { CameraButtonProps, PickedPhoto } from './camera.types';

async function shrink(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

const toBase64 = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

async function pick(options: { capture?: string }): Promise<PickedPhoto | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    ...options,
  });
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return undefined;
  if (file.size > MAX_PHOTO_BYTES) return { fault: 'tooLarge' };
  // Most browsers cannot read an iPhone's HEIC, which the server can.
  return { base64: await toBase64(await shrink(file).catch(() => file)) };
}

export const choosePhoto = (): Promise<PickedPhoto | undefined> => pick({});

/** A phone's browser opens its camera, and a laptop's asks for a file. */
export const CameraButton = ({ label, onPhoto }: CameraButtonProps): ReactElement => (
  <Button
    icon="camera"
    label={label}
    onPress={() => pick({ capture: 'environment' }).then((photo) => photo && onPhoto(photo))}
  />
);
