import {DetectionService, Image, type OrtInferenceSession, type OrtModule} from 'paddleocr';
import sharp, {type Sharp} from 'sharp';
import {openModel, ort} from '../runtime';
import {boundsOf, extentOf, type Quad, slantOf, turned} from './geometry';
import type {LineReader} from './lineReader';
import type {TextLine, Transcript} from './textLine';

export interface LinePicture extends Omit<TextLine, keyof Transcript> {
  picture: Image;
}
export type LineFinder = (photo: Buffer) => Promise<LinePicture[]>;

/** Longest sides, in pixels: of the photo, of the glance that finds the card, and of the card as its lines are found. */
const [PHOTO, GLANCE, CLOSE_LOOK] = [1600, 640, 864];
const MIN_LINES = 2;
/** A card has about 20. The cap bounds the work that a page of text can cause. */
const MAX_LINES = 48;

async function toImage(pipeline: Sharp): Promise<Image> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

const edit = ({data, width, height}: Image): Sharp => sharp(data, {raw: {width, height, channels: 3}});

/** Finds a card by its text alone, as its edges may be out of the frame or lost against the table, and cuts out its lines, upright. */
export async function loadLineFinder(readLine: LineReader): Promise<LineFinder> {
  const session = await openModel('ch_PP-OCRv4_det_infer.onnx', {enableMemPattern: false});
  const detector = new DetectionService(ort as unknown as OrtModule, session as OrtInferenceSession, {boxScoreThreshold: 0.5, unclipRatio: 1.7});

  async function detect(image: Image, side: number): Promise<Quad[]> {
    const small = await toImage(edit(image).resize(side, side, {fit: 'inside'}));
    const scale = image.width / small.width;
    return (await detector.run(small)).flatMap(({points}) => (points ? [points.map(({x, y}) => ({x: x * scale, y: y * scale})) as Quad] : []));
  }

  async function legibility(picture: Image): Promise<number> {
    const {text, certainties} = await readLine(picture, 'plain');
    return certainties.filter((certainty, at) => certainty > 0.9 && /[\w<]/.test(text.charAt(at))).length;
  }

  /** Reads the middle of the longest lines both ways up, until one way is well ahead. */
  async function isUpsideDown(lines: LinePicture[]): Promise<boolean> {
    let lead = 0;
    for (const {picture} of lines.toSorted((a, b) => b.picture.width / b.height - a.picture.width / a.height).slice(0, 6)) {
      const width = Math.min(picture.width, 6 * picture.height);
      const sample = picture.crop({x: Math.floor((picture.width - width) / 2), y: 0, width, height: picture.height});
      lead += (await legibility(sample.rotate180())) - (await legibility(sample));
      if (Math.abs(lead) >= 10) break;
    }
    return lead > 0;
  }

  return async photo => {
    const whole = await toImage(sharp(photo).autoOrient().resize(PHOTO, PHOTO, {fit: 'inside'}).removeAlpha().toColourspace('srgb'));
    const glimpsed = await detect(whole, GLANCE);
    if (glimpsed.length < MIN_LINES) return [];

    const slant = slantOf(glimpsed);
    const level = await toImage(edit(whole).rotate((-slant * 180) / Math.PI, {background: 'grey'}));
    const corners = glimpsed.flat().map(point => turned(point, -slant, whole, level));
    const card = await toImage(edit(level).extract(boundsOf(corners, level)));

    const lines = (await detect(card, CLOSE_LOOK))
      .map(quad => ({quad, ...extentOf(quad)}))
      .filter(({left, right, height, slope}) => right - left > 0.8 * height && Math.abs(slope) < 0.2)
      .slice(0, MAX_LINES)
      .map(({quad, slope, ...place}) => ({...place, picture: card.cropRotated(quad)}));
    if (!(await isUpsideDown(lines))) return lines;
    return lines.map(({picture, left, right, middle, height}) => ({
      picture: picture.rotate180(),
      left: -right,
      right: -left,
      middle: -middle,
      height,
    }));
  };
}
