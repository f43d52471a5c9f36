import { readFileSync } from 'node:fs';
import { MAX_PHOTO_BYTES } from '@hct/domain/meals';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cleanPhoto } from './photo';

const pizza = readFileSync(new URL('fixtures/pizza.jpg', import.meta.url));
const heic = readFileSync(new URL('fixtures/pizza-turned.heic', import.meta.url));
const describeCleaned = async (file: Buffer) => sharp((await cleanPhoto(file)) as Buffer).metadata();

test('a large, turned photo is kept upright and small, without its location', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const file = await sharp(pizza).resize(4000, 3000).withExif(exif).withMetadata({ orientation: 6 }).toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  const cleaned = await describeCleaned(file);
  expect(cleaned).toMatchObject({ format: 'jpeg', width: 768, height: 1024 });
  expect(cleaned.exif).toBeUndefined();
});

test('a HEIC photo is read and turned upright', async () => {
  expect(await describeCleaned(heic)).toMatchObject({ format: 'jpeg', width: 600, height: 800 });
});

test.each([
  ['grey', () => sharp(pizza).toColourspace('b-w').jpeg()],
  ['CMYK', () => sharp(pizza).toColourspace('cmyk').jpeg()],
  ['transparent 16-bit', () => sharp(pizza).ensureAlpha(0.5).toColourspace('rgb16').png()],
  ['WebP', () => sharp(pizza).webp()],
])('a %s picture becomes plain colour', async (_, make) => {
  expect(await describeCleaned(await make().toBuffer())).toMatchObject({ channels: 3, depth: 'uchar' });
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('my lunch')],
  ['half a JPEG', pizza.subarray(0, pizza.length / 2)],
  ['the start of a HEIC', heic.subarray(0, 600)],
  ['a drawing in SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])('%s is unreadable', async (_, file) => {
  expect(await cleanPhoto(file)).toMatchObject({ fault: 'unreadable' });
});

test('a file past the limit is refused with the limit', async () => {
  const file = Buffer.concat([pizza], MAX_PHOTO_BYTES + 1);
  expect(await cleanPhoto(file)).toEqual({ fault: 'tooLarge', message: 'the photo is larger than 20 MB' });
});
