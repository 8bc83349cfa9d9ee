import {Image} from 'paddleocr';
import sharp, {type Sharp} from 'sharp';

export async function toImage(pipeline: Sharp): Promise<Image> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

export const edit = ({data, width, height}: Image): Sharp => sharp(data, {raw: {width, height, channels: 3}});

/** As shares of the brightness around a pixel. */
const [BLACK, WHITE] = [0.25, 0.9];

/** Leaves black ink on white: colours, watermarks and shadows fade. */
export async function inkOf(card: Image): Promise<Image> {
  const {width, height, data} = card;
  const thumbnail = await toImage(edit(card).resize(24));
  const around = await edit(thumbnail).resize(width, height, {fit: 'fill', kernel: 'linear'}).raw().toBuffer();
  const brightest = (pixels: Uint8Array, at: number): number => Math.max(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
  const ink = new Uint8ClampedArray(data.length);
  for (let at = 0; at < ink.length; at += 3) {
    ink[at] = ink[at + 1] = ink[at + 2] = (255 * (brightest(data, at) / brightest(around, at) - BLACK)) / (WHITE - BLACK);
  }
  return new Image(width, height, 3, new Uint8Array(ink.buffer));
}
