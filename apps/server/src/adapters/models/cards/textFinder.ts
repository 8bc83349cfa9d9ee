import {DetectionService, type Image, type OrtInferenceSession, type OrtModule} from 'paddleocr';
import sharp from 'sharp';
import {openModel, ort} from '../runtime';
import {boundsOf, extentOf, moved, type Quad, slantOf, turned} from './geometry';
import {edit, toImage} from './pictures';
import {mean} from './textLine';

export interface Card {
  picture: Image;
  /** Its level lines of text, the longest first. */
  quads: Quad[];
}

export interface TextFinder {
  /** The part of a photo that holds text, levelled but perhaps upside down. Text is the guide, as a card's edges may be out of the frame. */
  findCard(photo: Buffer): Promise<Card | undefined>;
  lookClosely(picture: Image): Promise<Card>;
}

/** Longest sides, in pixels: of the photo, of the glance that finds the card, and of a close look at the card alone. */
const [PHOTO, GLANCE, CLOSE_LOOK] = [1440, 704, 864];
/** The glance is enough for text that is this near level, in radians, and this tall, in pixels of the glance. */
const [NEAR_LEVEL, TALL_ENOUGH] = [0.15, 16];
const MIN_LINES = 2;
/** A card has about 20. The cap bounds the work that a page of text can cause. */
const MAX_LINES = 40;

const levelLines = (quads: Quad[]): Quad[] =>
  quads
    .map(quad => ({quad, ...extentOf(quad)}))
    .filter(({length, slope}) => length > 0.8 && Math.abs(slope) < 0.2)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_LINES)
    .map(({quad}) => quad);

export async function loadTextFinder(): Promise<TextFinder> {
  const session = await openModel('ch_PP-OCRv4_det_infer.onnx', {enableMemPattern: false});
  const detector = new DetectionService(ort as unknown as OrtModule, session as OrtInferenceSession, {boxScoreThreshold: 0.5, unclipRatio: 1.7});

  async function detect(image: Image, side: number): Promise<Quad[]> {
    const small = await toImage(edit(image).resize(side, side, {fit: 'inside'}));
    const scale = image.width / small.width;
    return (await detector.run(small)).flatMap(({points}) => (points ? [moved(points, ({x, y}) => ({x: x * scale, y: y * scale}))] : []));
  }

  const lookClosely = async (picture: Image): Promise<Card> => ({picture, quads: levelLines(await detect(picture, CLOSE_LOOK))});

  async function findCard(photo: Buffer): Promise<Card | undefined> {
    const whole = await toImage(sharp(photo).autoOrient().resize(PHOTO, PHOTO, {fit: 'inside'}).removeAlpha());
    const glimpsed = await detect(whole, GLANCE);
    if (glimpsed.length < MIN_LINES) return undefined;

    const slant = slantOf(glimpsed);
    const level = await toImage(edit(whole).rotate((-slant * 180) / Math.PI, {background: 'grey'}));
    const levelled = glimpsed.map(quad => moved(quad, point => turned(point, -slant, whole, level)));
    const bounds = boundsOf(levelled.flat(), level);
    const picture = await toImage(edit(level).extract(bounds));

    const quads = levelLines(levelled).map(quad => moved(quad, ({x, y}) => ({x: x - bounds.left, y: y - bounds.top})));
    const height = (mean(quads.map(quad => extentOf(quad).height)) * GLANCE) / PHOTO;
    return Math.abs(slant) < NEAR_LEVEL && height >= TALL_ENOUGH ? {picture, quads} : lookClosely(picture);
  }

  return {findCard, lookClosely};
}
