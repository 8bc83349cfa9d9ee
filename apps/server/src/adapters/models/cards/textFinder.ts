import {DetectionService, type Image, type OrtInferenceSession, type OrtModule} from 'paddleocr';
import sharp from 'sharp';
import {openModel, ort} from '../runtime';
import {boundsOf, extentOf, type Quad, slantOf, turned} from './geometry';
import {edit, toImage} from './pictures';

export interface TextFinder {
  /** The part of a photo that holds text, levelled but perhaps upside down. Text is the guide, as a card's edges may be out of the frame. */
  findCard(photo: Buffer): Promise<Image | undefined>;
  /** The level lines of text, the longest first. */
  findLines(card: Image): Promise<Quad[]>;
}

/** Longest sides, in pixels: of the photo, of the glance that finds the card, and of the card as its lines are found. */
const [PHOTO, GLANCE, CLOSE_LOOK] = [1440, 640, 864];
const MIN_LINES = 2;
/** A card has about 20. The cap bounds the work that a page of text can cause. */
const MAX_LINES = 40;

export async function loadTextFinder(): Promise<TextFinder> {
  const session = await openModel('ch_PP-OCRv4_det_infer.onnx', {enableMemPattern: false});
  const detector = new DetectionService(ort as unknown as OrtModule, session as OrtInferenceSession, {boxScoreThreshold: 0.5, unclipRatio: 1.7});

  async function detect(image: Image, side: number): Promise<Quad[]> {
    const small = await toImage(edit(image).resize(side, side, {fit: 'inside'}));
    const scale = image.width / small.width;
    return (await detector.run(small)).flatMap(({points}) => (points ? [points.map(({x, y}) => ({x: x * scale, y: y * scale})) as Quad] : []));
  }

  return {
    async findCard(photo) {
      const whole = await toImage(sharp(photo).autoOrient().resize(PHOTO, PHOTO, {fit: 'inside'}).removeAlpha());
      const glimpsed = await detect(whole, GLANCE);
      if (glimpsed.length < MIN_LINES) return undefined;
      const slant = slantOf(glimpsed);
      const level = await toImage(edit(whole).rotate((-slant * 180) / Math.PI, {background: 'grey'}));
      const corners = glimpsed.flat().map(point => turned(point, -slant, whole, level));
      return toImage(edit(level).extract(boundsOf(corners, level)));
    },

    findLines: async card =>
      (await detect(card, CLOSE_LOOK))
        .map(quad => ({quad, ...extentOf(quad)}))
        .filter(({length, slope}) => length > 0.8 && Math.abs(slope) < 0.2)
        .sort((a, b) => b.length - a.length)
        .slice(0, MAX_LINES)
        .map(({quad}) => quad),
  };
}
