import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Image} from 'paddleocr';
import {MODELS_DIR} from '../../../paths';
import {openModel, ort} from '../runtime';
import {extentOf, lengthened, type Quad} from './geometry';
import type {Transcript} from './textLine';

export type LineReader = (picture: Image, quad: Quad, stretch?: number) => Promise<Transcript>;

const HEIGHT = 48;
const MAX_WIDTH = 1280;
/** In line heights. The model drops a letter that touches the edge. */
const MARGIN = 0.2;
/** The model learnt mostly Chinese, and is shy of spaces: one this likely counts. */
const SPACE = 0.03;
const LATIN = /^[\w<>.,:/'°\-À-ÿ]$/;

const mix = (from = 0, to = 0, share = 0): number => from + (to - from) * share;

/** Samples a slanted box straight into the model's input: planes of blue, green and red, from -1 to 1. */
function cutOut({data, width: columns, height: rows}: Image, [a, b, , d]: Quad, width: number): Float32Array {
  const planes = new Float32Array(3 * HEIGHT * width);
  for (let at = 0; at < HEIGHT * width; at++) {
    const along = (at % width) / width;
    const down = Math.floor(at / width) / HEIGHT;
    const x = Math.max(0, Math.min(columns - 2, a.x + (b.x - a.x) * along + (d.x - a.x) * down));
    const y = Math.max(0, Math.min(rows - 2, a.y + (b.y - a.y) * along + (d.y - a.y) * down));
    for (let plane = 0; plane < 3; plane++) {
      const source = 3 * (Math.floor(y) * columns + Math.floor(x)) + 2 - plane;
      const above = mix(data[source], data[source + 3], x - Math.floor(x));
      const below = mix(data[source + 3 * columns], data[source + 3 * columns + 3], x - Math.floor(x));
      planes[plane * HEIGHT * width + at] = mix(above, below, y - Math.floor(y)) / 127.5 - 1;
    }
  }
  return planes;
}

/** A letter in all its cases and accents, each with its index in the model's output. */
type Family = {character: string; index: number}[];

function familiesOf(characters: string[]): Family[] {
  const families = new Map<string, Family>();
  for (const [line, character] of characters.entries()) {
    const base = character.normalize('NFD').charAt(0).toUpperCase();
    if (LATIN.test(character)) families.set(base, [...(families.get(base) ?? []), {character, index: line + 1}]);
  }
  return [...families.values()];
}

/** Greedy CTC decoding within the Latin alphabet. A step holds the probabilities of the blank, of each character, and last of the space. */
function decode(steps: Float32Array[], families: Family[]): Transcript {
  const read: {character: string; certainty: number}[] = [];
  let previous: Family | undefined;
  for (const step of steps) {
    const chance = ({index}: {index: number}): number => step[index] ?? 0;
    const chances = families.map(family => family.reduce((sum, member) => sum + chance(member), 0));
    const certainty = Math.max(...chances);
    const family = certainty > chance({index: 0}) ? families[chances.indexOf(certainty)] : undefined;
    const last = read.at(-1);
    if (family && family !== previous) read.push({character: family.reduce((a, b) => (chance(b) > chance(a) ? b : a)).character, certainty});
    else if (family && last) last.certainty = Math.max(last.certainty, certainty);
    else if (last && last.character !== ' ' && chance({index: step.length - 1}) > SPACE) read.push({character: ' ', certainty: 1});
    previous = family;
  }
  if (read.at(-1)?.character === ' ') read.pop();
  return {text: read.map(({character}) => character).join(''), certainties: read.map(({certainty}) => certainty)};
}

/** Reads each line at its own width. The library's reader pads every line to the longest, which is most of its cost. */
export async function loadLineReader(): Promise<LineReader> {
  const session = await openModel('ch_PP-OCRv4_rec_infer.onnx', {enableMemPattern: false});
  const families = familiesOf((await readFile(join(MODELS_DIR, 'ppocr_keys_v1.txt'), 'utf8')).split('\n'));

  return async (picture, line, stretch = 1) => {
    const quad = lengthened(line, MARGIN);
    const width = Math.min(MAX_WIDTH, Math.max(HEIGHT, Math.ceil(stretch * HEIGHT * extentOf(quad).length)));
    const pixels = cutOut(picture, quad, width);
    const [output] = Object.values(await session.run({x: new ort.Tensor(pixels, [1, 3, HEIGHT, width])}));
    const [, length = 0, classes = 0] = output?.dims ?? [];
    const probabilities = output?.data as Float32Array;
    return decode(
      Array.from({length}, (_, step) => probabilities.subarray(step * classes, (step + 1) * classes)),
      families,
    );
  };
}
