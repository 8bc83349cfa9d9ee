import {MAX_PHOTO_BYTES} from '@badge/contract';
import sharp from 'sharp';

const LONGEST_SIDE = 2400;
const DECODE_SECONDS = 10;

/** Upright, in sRGB, without metadata and within the size limit. Undefined when the JPEG is damaged. */
export const reencode = async (file: Buffer, quality = 92): Promise<Buffer | undefined> => {
  // Some phones write harmless faults, on which a stricter level would fail.
  const jpeg = await sharp(file, {failOn: 'truncated', autoOrient: true})
    .resize(LONGEST_SIDE, LONGEST_SIDE, {fit: 'inside', withoutEnlargement: true})
    .toColourspace('srgb')
    .jpeg({quality})
    .timeout({seconds: DECODE_SECONDS})
    .toBuffer()
    .catch(() => undefined);
  return jpeg && jpeg.length > MAX_PHOTO_BYTES ? reencode(file, quality - 20) : jpeg;
};
