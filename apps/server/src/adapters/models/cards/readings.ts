import type {Image} from 'paddleocr';
import {extentOf, halfTurned, type Quad, reversed, startOf} from './geometry';
import type {LineReader} from './lineReader';
import {ZONE_WIDTH} from './machineZone';
import {edit, inkOf, toImage} from './pictures';
import {HEADING} from './printedNames';
import {isWholeBack, parseSide, type Side} from './side';
import type {Card, TextFinder} from './textFinder';
import {sighting, type TextLine, type Transcript} from './textLine';

type FoundLine = TextLine & {quad: Quad};

/** A second reading sees wider letters, so that it makes other mistakes than the first. */
const WIDER = 1.25;
/** In line heights. */
const [SAMPLE, LONG_LINE] = [5, 5];

const legibility = ({text, certainties}: Transcript): number =>
  certainties.filter((certainty, at) => certainty > 0.9 && /[\w<]/.test(text.charAt(at))).length;

/** A field has four digits, or fillers, or is in capitals. Headings, labels, parents' names and Arabic are not read twice. */
const worthRereading = (lines: FoundLine[]): Quad[] =>
  lines.filter(({text}) => /(\d.*){4}|</.test(text) || (/^(?!.*[a-z]{2}).*[A-Z]/.test(text) && !HEADING.test(text))).map(({quad}) => quad);

/** Up to four readings of one photo, each made only when it is asked for: two of the lines as first found, two as found on the ink alone. */
export async function* readingsOf(photo: Buffer, finder: TextFinder, readLine: LineReader): AsyncGenerator<Side, undefined> {
  /** Reads the start of the longest lines both ways up, until one way is well ahead. */
  async function upright({picture, quads}: Card): Promise<Card> {
    let lead = 0;
    for (const quad of quads.slice(0, 6)) {
      const sample = startOf(quad, Math.min(1, SAMPLE / extentOf(quad).length));
      lead += legibility(await readLine(picture, sample)) - legibility(await readLine(picture, reversed(sample)));
      if (Math.abs(lead) >= 6) break;
    }
    return lead >= 0 ? {picture, quads} : {picture: await toImage(edit(picture).rotate(180)), quads: quads.map(quad => halfTurned(quad, picture))};
  }

  async function read(picture: Image, quad: Quad, stretch = 1): Promise<FoundLine> {
    const {length, slope, ...place} = extentOf(quad);
    const whole = await readLine(picture, quad, stretch);
    // A long run of fillers makes the model drop the characters before it, so a doubtful line of the zone is read again without them.
    const fillers = whole.text.replaceAll(' ', '').search(/<{8,}\d?$/);
    const isSound = fillers < 0 || sighting(whole.text, whole).isClear;
    return {...place, quad, ...(isSound ? whole : await readLine(picture, startOf(quad, Math.min(1, (fillers + 6) / ZONE_WIDTH)), stretch))};
  }

  async function readAll({picture, quads}: Card, stretch = 1): Promise<FoundLine[]> {
    const lines = [];
    for (const quad of quads) lines.push(await read(picture, quad, stretch));
    return lines;
  }

  /** Most of a back is of no use. It is read up from its machine-readable zone or, without one, down to its number. */
  async function skim({picture, quads}: Card): Promise<FoundLine[]> {
    const topDown = quads.toSorted((a, b) => extentOf(a).middle - extentOf(b).middle);
    const foot = topDown.findLast(quad => extentOf(quad).length > LONG_LINE);
    const footLine = foot && (await read(picture, foot));
    const lines = [];
    for (const quad of footLine?.text.includes('<') ? topDown.toReversed() : topDown) {
      lines.push(footLine?.quad === quad ? footLine : await read(picture, quad));
      if (isWholeBack(parseSide(lines))) break;
    }
    return lines;
  }

  const found = await finder.findCard(photo);
  if (!found) return;
  const card = await upright(found);
  const lines = await skim(card);
  yield parseSide(lines);

  const ink = await inkOf(card.picture);
  yield parseSide(await readAll({picture: ink, quads: worthRereading(lines)}, WIDER));

  const inkLines = await readAll(await finder.lookClosely(ink));
  yield parseSide(inkLines);
  yield parseSide(await readAll({picture: card.picture, quads: worthRereading(inkLines)}, WIDER));
}
