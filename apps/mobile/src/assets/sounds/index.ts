import accepted from './accepted.wav';
import finished from './finished.wav';
import missed from './missed.wav';
import prompt from './prompt.wav';
import refused from './refused.wav';
import unverified from './unverified.wav';
import valid from './valid.wav';
import warning from './warning.wav';

/** Made by scripts/makeSounds.ts. The first four are the scanner's, and the rest the selfie's. */
export const SOUNDS = {valid, warning, refused, unverified, prompt, accepted, missed, finished};
export type CueName = keyof typeof SOUNDS;
