import {PROMPTS} from '@badge/contract';

/** The stage is drawn in these units, and scaled to the room that the screen has. */
export const STAGE = {width: 340, height: 420};
export const OVAL = {x: 170, y: 196, rx: 136, ry: 172};
export const COACH_SIZE = 88;
export const ARROW_SIZE = 56;

export const TICKS_PER_PROMPT = 15;
/** The ring starts and ends beside the coach, who sits at the bottom of the oval. */
const OPENING = (24 * Math.PI) / 180;
const SLOTS = PROMPTS.length * (TICKS_PER_PROMPT + 1) - 2;
const CLEARANCE = 9;

const tick = (slot: number, length: number): string => {
  const angle = OPENING + (slot / SLOTS) * 2 * (Math.PI - OPENING);
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  const normal = Math.hypot(sin / OVAL.rx, cos / OVAL.ry);
  const [outX, outY] = [-sin / OVAL.rx / normal, cos / OVAL.ry / normal];
  return `M${OVAL.x - OVAL.rx * sin + outX * CLEARANCE} ${OVAL.y + OVAL.ry * cos + outY * CLEARANCE}l${outX * length} ${outY * length}`;
};

/** The first ticks of one prompt's part of the ring, clockwise, as an SVG path. */
export const ticksOf = (part: number, count: number, length: number): string =>
  Array.from({length: count}, (_, index) => tick(part * (TICKS_PER_PROMPT + 1) + index, length)).join('');
