import {MAX_PHOTO_BYTES} from '@badge/contract';
import {fileTypeFromBuffer} from 'file-type';
import PQueue from 'p-queue';
import sharp from 'sharp';
import {Refusal} from '../../errors/refusal';

/** Above a 50-megapixel phone camera. */
const MAX_MEGAPIXELS = 52;
const LONGEST_SIDE = 2400;
const DECODE_SECONDS = 10;

/** A progressive JPEG at the cap takes 300 MB to decode. Large pictures take turns, apart from the frames that someone is waiting on. */
const LARGE_MEGAPIXELS = 6;
const decoding = {small: new PQueue({concurrency: 1}), large: new PQueue({concurrency: 1})};
// Its cache would keep each decoder, and the picture in it, after use.
sharp.cache(false);

const refuseAsBroken = (): never => {
  throw new Refusal(422, 'broken_picture', 'The JPEG is damaged or cut short.');
};

const encode = async (file: Buffer, quality = 92): Promise<Buffer> => {
  // Some phones write harmless faults, on which a stricter level would fail.
  const jpeg = await sharp(file, {failOn: 'truncated', autoOrient: true})
    .resize(LONGEST_SIDE, LONGEST_SIDE, {fit: 'inside', withoutEnlargement: true})
    .toColourspace('srgb')
    .jpeg({quality})
    .timeout({seconds: DECODE_SECONDS})
    .toBuffer();
  return jpeg.length <= MAX_PHOTO_BYTES ? jpeg : encode(file, quality - 20);
};

/** The one way in for pictures: any JPEG comes out upright, in sRGB and without metadata. Nothing else reaches a decoder. */
export const admitPicture = async (file: Buffer): Promise<Buffer> => {
  const format = (await fileTypeFromBuffer(file).catch(() => undefined))?.ext.toUpperCase();
  if (format !== 'JPG') throw new Refusal(422, 'not_jpeg', `The file is ${format ?? 'not a picture'}. Send a JPEG.`);

  const {width, height} = await sharp(file, {failOn: 'truncated', limitInputPixels: false}).metadata().catch(refuseAsBroken);
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new Refusal(413, 'too_many_pixels', `The picture has ${Math.ceil(megapixels)} megapixels, and the most is ${MAX_MEGAPIXELS}.`);
  }
  return decoding[megapixels > LARGE_MEGAPIXELS ? 'large' : 'small'].add(() => encode(file)).catch(refuseAsBroken);
};
