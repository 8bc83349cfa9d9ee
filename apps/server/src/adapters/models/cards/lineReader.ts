import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Image} from 'paddleocr';
import {MODELS_DIR} from '../../../paths';
import {openModel, ort} from '../runtime';
import type {Transcript} from './textLine';

export type LineReader = (picture: Image, stretch?: number) => Promise<Transcript>;

const HEIGHT = 48;
const MAX_WIDTH = 1280;
/** The model learnt mostly Chinese, and is shy of spaces: one this likely counts. */
const SPACE = 0.03;
const LATIN = /^[\w<>.,:/'°\-À-ÿ]$/;

/** Greedy CTC decoding within the Latin alphabet. A step holds the probabilities of the blank, of each character, and last of the space. */
function decode(steps: Float32Array[], alphabet: Map<number, string>): Transcript {
  let [text, previous] = ['', 0];
  const certainties: number[] = [];
  for (const step of steps) {
    let [best, certainty] = [0, step[0] ?? 0];
    for (const index of alphabet.keys()) if ((step[index] ?? 0) > certainty) [best, certainty] = [index, step[index] ?? 0];
    if (best === 0) {
      if ((step.at(-1) ?? 0) > SPACE && /\S$/.test(text)) {
        text += ' ';
        certainties.push(1);
      }
    } else if (best === previous) {
      certainties.push(Math.max(certainties.pop() ?? 0, certainty));
    } else {
      text += alphabet.get(best);
      certainties.push(certainty);
    }
    previous = best;
  }
  text = text.trimEnd();
  return {text, certainties: certainties.slice(0, text.length)};
}

/** Reads each line at its own width. The library's reader pads every line to the longest, which is most of its cost. */
export async function loadLineReader(): Promise<LineReader> {
  const session = await openModel('ch_PP-OCRv4_rec_infer.onnx', {enableMemPattern: false});
  const characters = (await readFile(join(MODELS_DIR, 'ppocr_keys_v1.txt'), 'utf8')).split('\n');
  const alphabet = new Map(characters.flatMap((character, index) => (LATIN.test(character) ? [[index + 1, character] as const] : [])));

  return async (picture, stretch = 1) => {
    const width = Math.min(MAX_WIDTH, Math.ceil((stretch * HEIGHT * picture.width) / picture.height));
    const resized = picture.resize({width, height: HEIGHT});
    const pixels = resized.tensor({
      mean_values: [127.5, 127.5, 127.5],
      norm_values: [1 / 127.5, 1 / 127.5, 1 / 127.5],
      channel_order: 'bgr',
    });
    const [output] = Object.values(await session.run({x: new ort.Tensor(pixels, [1, 3, HEIGHT, width])}));
    const [, length = 0, classes = 0] = output?.dims ?? [];
    const probabilities = output?.data as Float32Array;
    return decode(
      Array.from({length}, (_, step) => probabilities.subarray(step * classes, (step + 1) * classes)),
      alphabet,
    );
  };
}
