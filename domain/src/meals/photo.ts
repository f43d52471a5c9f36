/** The largest file accepted as a meal photo. */
export const MAX_PHOTO_MB = 20;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MB * 1024 * 1024;

/** Photos are kept with their longer side at most this many pixels. */
export const PHOTO_SIDE = 1024;
