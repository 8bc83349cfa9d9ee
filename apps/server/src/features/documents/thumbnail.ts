import {MAX_THUMBNAIL_CHARS} from '@badge/contract';
import sharp from 'sharp';
import type {Keyring} from '../../crypto/keyring';
import {seal, unseal} from '../../crypto/seal';

const DATA_URI = 'data:image/jpeg;base64,';
/** What fits the reply's limit once it is base64. */
const MAX_BYTES = Math.floor((MAX_THUMBNAIL_CHARS - DATA_URI.length) / 4) * 3;

/** The portrait that a guard compares with the face, sealed: 320 px square, or smaller for a picture too busy to fit. */
export const makeThumbnail = async (keys: Keyring, portrait: Buffer, side = 320): Promise<Buffer> => {
  const jpeg = await sharp(portrait).resize(side, side).jpeg({quality: 70, mozjpeg: true}).toBuffer();
  return jpeg.length <= MAX_BYTES ? seal(keys.pictures, jpeg) : makeThumbnail(keys, portrait, Math.round(side * 0.85));
};

export const thumbnailUri = (keys: Keyring, sealed: Uint8Array | null): string | null =>
  sealed && DATA_URI + unseal(keys.pictures, sealed).toString('base64');
