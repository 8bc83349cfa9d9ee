/** A camera reports a code many times a second. These rules tell a new presentation from one that goes on. */
import {type BadgeCode, formatBadgeCode, parseBadgeCode} from '@badge/contract';

/** A code unseen for this long has left the view. Focus and glare hide one for less. */
export const GONE_AFTER_MS = 3000;
/** The server keeps an answer for a minute, and our retries take up to 15 s of it. */
const SAME_SCAN_MS = 40_000;
/** Another QR seen this soon after a badge is in the background, such as a poster behind the holder. */
const BACKGROUND_MS = 700;

export interface Reading {
  /** The badge code, or for any other text a number that only tells it from the next. */
  key: string;
  badge?: BadgeCode;
  atMs: number;
}

export interface Sighting extends Reading {
  scanId: string;
  lastSeenMs: number;
  /** `asked` has had no reply, `failed` could get none, and `stale` was an expired code. */
  state: 'asked' | 'failed' | 'stale' | 'answered';
}

const checksum = (text: string): number => [...text].reduce((sum, char) => (Math.imul(sum, 31) + char.charCodeAt(0)) | 0, 0);

/** Text that is no badge code goes no further than this. */
export const readingOf = (text: string, atMs: number): Reading => {
  const badge = parseBadgeCode(text);
  return {key: badge ? formatBadgeCode(badge) : String(checksum(text)), badge, atMs};
};

/** A rotation is the same presentation, unless the code before it earned no verdict on the badge itself. */
const isRotationOf = ({badge: before, state}: Sighting, {badge}: Reading): boolean =>
  before !== undefined && badge?.badgeId === before.badgeId && badge.window > before.window && (state === 'asked' || state === 'answered');

const continues = (sighting: Sighting, reading: Reading): boolean =>
  reading.atMs - sighting.lastSeenMs < GONE_AFTER_MS && (sighting.key === reading.key || isRotationOf(sighting, reading));

/** Whether a reading calls for a scan. One whose reply gave way to another's is asked again once the scanner is `free`. */
export const isNew = (sightings: Sighting[], reading: Reading, free: boolean): boolean => {
  const ongoing = sightings.filter(sighting => continues(sighting, reading));
  if (ongoing.length > 0) return free && ongoing.every(({state}) => state === 'asked');
  return reading.badge !== undefined || !sightings.some(({badge, lastSeenMs}) => badge && reading.atMs - lastSeenMs < BACKGROUND_MS);
};

export const stillSeen = (sightings: Sighting[], reading: Reading): Sighting[] =>
  sightings.map(sighting => (continues(sighting, reading) ? {...sighting, lastSeenMs: reading.atMs} : sighting));

/**
 * Puts a new sighting first. A code whose verdict the guard never saw keeps its scanId: the server may have recorded it,
 * and would call the holder's second try a re-entry.
 */
export const begin = (sightings: Sighting[], reading: Reading, newId: () => string): Sighting[] => {
  const unanswered = sightings.find(
    ({key, state, atMs}) => key === reading.key && (state === 'asked' || state === 'failed') && reading.atMs - atMs < SAME_SCAN_MS,
  );
  const others = sightings.filter(({key, lastSeenMs}) => key !== reading.key && reading.atMs - lastSeenMs < SAME_SCAN_MS);
  return [{...(unanswered ?? {...reading, scanId: newId()}), lastSeenMs: reading.atMs, state: 'asked'}, ...others];
};
