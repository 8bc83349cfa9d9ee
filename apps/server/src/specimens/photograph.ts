import sharp from 'sharp';
import {CARD_SIZE} from './artwork';
import type {Dice} from './dice';

export type PhotoQuality = 'good' | 'typical' | 'poor';

/** The worst of each flaw. `fill` is the card's least share of the photo's width, and `tilt` is in degrees. */
const FLAWS = {
  good: {fill: 0.85, tilt: 1.5, keystone: 0.02, blur: 0.5, noise: 2, glare: 0, shade: 0.08, jpeg: 88},
  typical: {fill: 0.62, tilt: 7, keystone: 0.09, blur: 1.2, noise: 6, glare: 0.4, shade: 0.3, jpeg: 75},
  poor: {fill: 0.42, tilt: 18, keystone: 0.18, blur: 2.1, noise: 13, glare: 0.85, shade: 0.55, jpeg: 50},
};
const [WIDTH, HEIGHT] = [1440, 1000];
const TABLES = ['#5A4030', '#2B2D33', '#B99C74', '#D9D9D6', '#35506B'];

/** Lays a side on a table and takes its picture, as a JPEG. */
export async function photograph(svg: string, quality: PhotoQuality, rotation: number, dice: Dice): Promise<Buffer> {
  const flaws = FLAWS[quality];
  const either = (limit: number): number => dice.between(-limit, limit);
  const fill = dice.between(flaws.fill, flaws.fill + 0.12);
  const tilt = (either(flaws.tilt) * Math.PI) / 180;
  const [cos, sin] = [Math.cos(tilt) / (fill * WIDTH), Math.sin(tilt) / (fill * WIDTH)];
  const [leanX, leanY, shade] = [either(flaws.keystone), either(flaws.keystone), dice.between(0, flaws.shade)];
  const [centreX, centreY] = [WIDTH * (0.5 + either((1 - fill) / 6)), HEIGHT * (0.5 + either((1 - fill) / 6))];
  const [glareX, glareY, glare] = [either(0.45), either(0.28), dice.between(0, flaws.glare)];

  // Drawn at twice its size, so that the nearest pixel is near enough.
  const [cardWidth, cardHeight] = [CARD_SIZE.width * 2, CARD_SIZE.height * 2];
  const card = await sharp(Buffer.from(svg), {density: 144}).raw().toBuffer();
  const scene = Buffer.alloc(WIDTH * HEIGHT * 3, dice.pick(TABLES).slice(1), 'hex');
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      // In card widths from the card's centre.
      const along = (x - centreX) * cos + (y - centreY) * sin;
      const across = (y - centreY) * cos - (x - centreX) * sin;
      const depth = 1 + along * leanX + across * leanY;
      const column = Math.floor((along / depth + 0.5) * cardWidth);
      const row = Math.floor((across / depth) * cardWidth + cardHeight / 2);
      const source = (row * cardWidth + column) * 4;
      if (column < 0 || column >= cardWidth || !card[source + 3]) continue;
      const light = 1 - (shade * x) / WIDTH;
      const shine = glare * Math.exp(-((along - glareX) ** 2 + (across - glareY) ** 2) / 0.02);
      for (let channel = 0; channel < 3; channel++) {
        scene[(y * WIDTH + x) * 3 + channel] = (card[source + channel] ?? 0) * light * (1 - shine) + 255 * shine;
      }
    }
  }

  const raw = {width: WIDTH, height: HEIGHT, channels: 3} as const;
  const blurred = await sharp(scene, {raw})
    .blur({sigma: dice.between(flaws.blur * 0.6, flaws.blur), minAmplitude: 0.01})
    .toBuffer();
  // A short run of grain, repeated: its length is a prime, so that it forms no columns.
  const grain = Int8Array.from({length: 30_011}, () => either(flaws.noise) + either(flaws.noise));
  const grainy = Uint8ClampedArray.from(blurred).map((value, index) => value + (grain[index % grain.length] ?? 0));
  return sharp(grainy, {raw}).rotate(rotation).jpeg({quality: flaws.jpeg}).toBuffer();
}
