import { MAX_PHOTO_BYTES, MAX_PHOTO_MB, PHOTO_SIDE } from '@hct/domain/meals';
import type heic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

const MAX_MEGAPIXELS = 210;
/** HEIC is decoded whole, where other formats shrink as they load. This admits an iPhone's 48-megapixel photos. */
const MAX_HEIC_MEGAPIXELS = 50;

sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoadSvg'] });

export type PhotoFault = { fault: 'unreadable' | 'tooLarge'; message: string };

/** As heic-decode documents them. Its published types leave these members out. */
type HeicImages = ({ width: number; height: number } & Awaited<ReturnType<typeof heic.all>>[number])[] & {
  dispose(): void;
};

const tooLarge = (limit: string): PhotoFault => ({ fault: 'tooLarge', message: `the photo is larger than ${limit}` });

const isHeic = (file: Buffer): boolean => /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/.test(file.toString('latin1', 4, 12));

/** sharp's own build leaves out the codec that iPhones use. */
async function openHeic(file: Buffer): Promise<Sharp | PhotoFault> {
  const { default: decode } = await import('heic-decode');
  const images = (await decode.all({ buffer: file })) as HeicImages;
  try {
    const image = images[0]!;
    if (image.width * image.height > MAX_HEIC_MEGAPIXELS * 1e6) return tooLarge(`${MAX_HEIC_MEGAPIXELS} megapixels`);
    const { width, height, data } = await image.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

async function openImage(file: Buffer): Promise<Sharp | PhotoFault> {
  // Many phones write JPEGs that draw a harmless warning.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  return width * height > MAX_MEGAPIXELS * 1e6 ? tooLarge(`${MAX_MEGAPIXELS} megapixels`) : image;
}

/** The photo as it is kept and analysed: an upright, small JPEG with no location or other metadata. */
export async function cleanPhoto(file: Buffer): Promise<Buffer | PhotoFault> {
  if (file.length > MAX_PHOTO_BYTES) return tooLarge(`${MAX_PHOTO_MB} MB`);
  try {
    const image = await (isHeic(file) ? openHeic(file) : openImage(file));
    if ('fault' in image) return image;
    return await image
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 })
      .toBuffer();
  } catch {
    return { fault: 'unreadable', message: 'the file is damaged or is not a photo (JPEG, HEIC, PNG or WebP)' };
  }
}
