import type {Face} from '../networks/locate';
import {distance, quantile} from '../vision/geometry';
import {noseOffset, nostrilsOf} from '../vision/landmarks';
import {overlay} from '../vision/overlay';
import {centreOf, track} from '../vision/track';

/** What is left of a turn once all that a tilted or bent picture could do is taken out. Pixels are the overlay's. */
export interface Relief {
  /** Estimated degrees between the two faces. */
  turn: number;
  /** The share of the straight face's patches that were found again. */
  tracked: number;
  /** The share of those that lie off the sheet. */
  parallax: number;
  /** Pixels by which the tracked nose runs ahead of the sheet, in the direction of the turn. */
  noseLead: number;
  /** How far the landmarks' nose left the line from brow to lips, in that direction, as a share of the line's length. */
  noseSwing: number;
}

const REACH = {x: 7, y: 2};
const FOUND = 0.7;
const OFF_SHEET_PIXELS = 1;
const NOSE_RADIUS = 9;

export const reliefOf = (straight: Face, turned: Face): Relief => {
  const {patches, laid, points} = overlay(straight, turned);
  const way = Math.sign(turned.yaw - straight.yaw);
  const found = patches.flatMap(patch => {
    const {shift, correlation} = track(patch, laid, REACH);
    return correlation > FOUND ? {place: centreOf(patch), lead: way * shift.x} : [];
  });
  const nose = nostrilsOf(points);
  const noseLeads = found.filter(({place}) => distance(place, nose) < NOSE_RADIUS).map(({lead}) => lead);
  return {
    turn: Math.abs(turned.yaw - straight.yaw),
    tracked: found.length / patches.length,
    parallax: found.filter(({lead}) => Math.abs(lead) > OFF_SHEET_PIXELS).length / found.length,
    noseLead: quantile(noseLeads, 0.75),
    noseSwing: way * (noseOffset(turned.points) - noseOffset(straight.points)),
  };
};

export type Depth = 'solid' | 'flat' | 'unsure';

const FLAT = {tracked: 0.75, parallax: 0.1};
const SOLID = {tracked: 0.35, parallax: 0.16, noseLead: 0.6, noseSwing: 0.16};
/** The further a real head turns, the less of it a sheet explains. */
const UNEXPLAINED_PER_DEGREE = 0.011;

/**
 * Depth has to be seen, not inferred from a poor fit, which glare or noise also cause. A slight turn shows it in the tracked nose;
 * a wide one changes the nose too much to track, but swings it far. Whatever could not be measured is NaN, and passes nothing.
 */
export const gradeDepth = ({turn, tracked, parallax, noseLead, noseSwing}: Relief): Depth => {
  if (tracked >= FLAT.tracked && parallax < FLAT.parallax) return 'flat';
  const unexplained = 1 - tracked * (1 - parallax);
  const leavesSheet = tracked >= SOLID.tracked && parallax >= SOLID.parallax && unexplained >= UNEXPLAINED_PER_DEGREE * turn;
  const noseStandsOut = noseLead >= SOLID.noseLead || noseSwing >= SOLID.noseSwing;
  return leavesSheet && noseStandsOut ? 'solid' : 'unsure';
};
