/** A photo's file in base64, already shrunk where the device can read it, or the reason that it cannot be used. */
export type PickedPhoto = { base64: string } | { fault: 'tooLarge' | 'unreadable' };

export type CameraButtonProps = { label: string; onPhoto: (photo: PickedPhoto) => Promise<void> };
