import type {Image} from 'paddleocr';
import {extentOf, halfTurned, type Quad} from './geometry';
import type {LineReader} from './lineReader';
import {inkOf} from './pictures';
import type {TextFinder} from './textFinder';
import type {TextLine, Transcript} from './textLine';

/** A second reading sees wider letters, so that it makes other mistakes than the first. */
const WIDER = 1.25;
const ZONE_WIDTH = 30;

type FoundLine = TextLine & {quad: Quad};

/** A field has four digits, or fillers, or is in capitals. Labels, parents' names and Arabic are not read twice. */
const worthRereading = (lines: FoundLine[]): Quad[] =>
  lines.filter(({text}) => /(\d.*){4}|<|^(?!.*[a-z]{2}).*[A-Z]/.test(text)).map(({quad}) => quad);

const legibility = ({text, certainties}: Transcript): number =>
  certainties.filter((certainty, at) => certainty > 0.9 && /[\w<]/.test(text.charAt(at))).length;

const startOf = (line: Image, width: number): Image => line.crop({x: 0, y: 0, width: Math.min(line.width, Math.round(width)), height: line.height});

/** Reads a piece of the longest lines both ways up, until one way is well ahead. */
async function isUpsideDown(card: Image, quads: Quad[], readLine: LineReader): Promise<boolean> {
  let lead = 0;
  for (const quad of quads.slice(0, 6)) {
    const line = card.cropRotated(quad);
    const piece = startOf(line, 6 * line.height);
    lead += legibility(await readLine(piece.rotate180())) - legibility(await readLine(piece));
    if (Math.abs(lead) >= 10) break;
  }
  return lead > 0;
}

async function readLines(card: Image, quads: Quad[], readLine: LineReader, stretch = 1): Promise<FoundLine[]> {
  const lines: FoundLine[] = [];
  for (const quad of quads) {
    const {length, slope, ...place} = extentOf(quad);
    const picture = card.cropRotated(quad);
    const whole = await readLine(picture, stretch);
    // A long run of fillers makes the model drop the letters before it, so the zone's name line is read again without most of them.
    const fillers = whole.text.replaceAll(' ', '').search(/<{8,}$/);
    const transcript = fillers < 0 ? whole : await readLine(startOf(picture, (picture.width * (fillers + 6)) / ZONE_WIDTH), stretch);
    lines.push({...place, ...transcript, quad});
  }
  return lines;
}

/** Up to four readings of one photo, each made only when it is asked for: the lines as found on the photo, then as found on its ink alone. */
export async function* readingsOf(photo: Buffer, finder: TextFinder, readLine: LineReader): AsyncGenerator<TextLine[], undefined> {
  const level = await finder.findCard(photo);
  if (!level) return;
  const found = await finder.findLines(level);
  const [card, quads] = (await isUpsideDown(level, found, readLine))
    ? [level.rotate180(), found.map(quad => halfTurned(quad, level))]
    : [level, found];
  const lines = await readLines(card, quads, readLine);
  yield lines;

  const ink = await inkOf(card);
  yield readLines(ink, worthRereading(lines), readLine, WIDER);

  const inkLines = await readLines(ink, await finder.findLines(ink), readLine);
  yield inkLines;
  yield readLines(card, worthRereading(inkLines), readLine, WIDER);
}
