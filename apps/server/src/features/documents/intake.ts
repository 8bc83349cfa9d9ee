import {fileTypeFromBuffer} from 'file-type';
import PQueue from 'p-queue';
import sharp from 'sharp';
import {reencode} from '../../adapters/models/pictures';
import {startWorker, WorkerEnded} from '../../adapters/models/workerProcess';
import {Refusal} from '../../errors/refusal';
import type {Reencode, Services} from '../../ports/services';
import {MINUTE} from '../../time/durations';

/** Above a 50-megapixel phone camera. */
const MAX_MEGAPIXELS = 52;
/** The app sends none larger. A progressive JPEG is held whole while it is decoded, so it is large sooner. */
const LARGE_MEGAPIXELS = {baseline: 4, progressive: 1.5};
/** Of the files that wait in each lane. */
const MAX_WAITING_BYTES = 32 * 2 ** 20;

// Its cache would keep each decoder, and the picture in it, after use.
sharp.cache(false);

const busy = (): Refusal => new Refusal(503, 'busy', 'The server is taking in many pictures. Try again shortly.', 5);

export const refuseAsBroken = (): never => {
  throw new Refusal(422, 'broken_picture', 'The JPEG is damaged or cut short.');
};

/** Decodes one file at a time, with a limit on what waits. */
const createLane = (): ((file: Buffer, decode: Reencode) => Promise<Buffer>) => {
  const queue = new PQueue({concurrency: 1});
  let waitingBytes = 0;
  return async (file, decode) => {
    if (waitingBytes >= MAX_WAITING_BYTES) throw busy();
    waitingBytes += file.length;
    try {
      return await queue.add(() => decode(file));
    } catch (error) {
      if (error instanceof WorkerEnded || error instanceof Refusal) throw busy();
      return refuseAsBroken();
    } finally {
      waitingBytes -= file.length;
    }
  };
};

const [smallLane, largeLane] = [createLane(), createLane()];

/** Decoding takes up to 400 MB, which the allocator would keep. So each has a process of its own, and holds up no selfie frame. */
const reencodeLarge: Reencode = async file => {
  const worker = startWorker({kind: 'pictures', niceness: 5, timeoutMs: MINUTE});
  return (await worker.call({method: 'reencode', args: [file]}).finally(worker.stop)) as Buffer;
};

/** Only a JPEG under the pixel cap reaches a decoder. */
const inspect = async (file: Buffer): Promise<{isLarge: boolean}> => {
  const format = (await fileTypeFromBuffer(file).catch(() => undefined))?.ext.toUpperCase();
  if (format !== 'JPG') throw new Refusal(422, 'not_jpeg', `The file is ${format ?? 'not a picture'}. Send a JPEG.`);

  const {width, height, isProgressive} = await sharp(file, {failOn: 'truncated', limitInputPixels: false}).metadata().catch(refuseAsBroken);
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new Refusal(413, 'too_many_pixels', `The picture has ${Math.ceil(megapixels)} megapixels, and the most is ${MAX_MEGAPIXELS}.`);
  }
  return {isLarge: megapixels > LARGE_MEGAPIXELS[isProgressive ? 'progressive' : 'baseline']};
};

/** Any JPEG comes out upright, in sRGB and without metadata. */
export const admitPicture = async (services: Pick<Services, 'reencode'>, file: Buffer): Promise<Buffer> =>
  (await inspect(file)).isLarge ? largeLane(file, reencodeLarge) : smallLane(file, services.reencode);

/** For a selfie frame, which is re-encoded as it is checked, so that it waits for a worker only once. */
export const admitFrame = async (file: Buffer): Promise<Buffer> => ((await inspect(file)).isLarge ? largeLane(file, reencodeLarge) : file);

/** For a command, which has no server to protect and must never be told that it is busy. */
export const admitWithoutQueue = (file: Buffer): Promise<Buffer> => inspect(file).then(() => reencode(file).catch(refuseAsBroken));
