/** Synthesises the app's cues into apps/mobile/src/assets/sounds. They differ in rhythm and contour, so that they can be told apart in a crowd. */
import {writeFile} from 'node:fs/promises';
import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;
const FADE_SAMPLES = 80;

/** A pitch of 0 is a rest. */
type Note = [hertz: number, ms: number];

/** The strength of each harmonic. A phone's speaker gives little under 500 Hz, so a low note is carried by its overtones. */
const CHIME = [1, 0.25];
const BUZZ = [1, 0.7, 0.8, 0.5, 0.6, 0.3, 0.4];

// prettier-ignore
const SOUNDS: Record<string, {timbre: number[]; volume: number; notes: Note[]}> = {
  valid:      {timbre: CHIME, volume: 0.9, notes: [[1319, 70], [1976, 150]]},
  warning:    {timbre: CHIME, volume: 0.9, notes: [[1175, 80], [0, 50], [1175, 80], [0, 50], [1175, 80]]},
  refused:    {timbre: BUZZ,  volume: 0.9, notes: [[311, 180], [0, 50], [233, 320]]},
  unverified: {timbre: CHIME, volume: 0.8, notes: [[784, 150], [659, 150], [523, 220]]},
  prompt:     {timbre: CHIME, volume: 0.5, notes: [[880, 110]]},
  accepted:   {timbre: CHIME, volume: 0.7, notes: [[1047, 80], [1568, 160]]},
  missed:     {timbre: CHIME, volume: 0.6, notes: [[587, 100], [0, 40], [523, 140]]},
  finished:   {timbre: CHIME, volume: 0.7, notes: [[1047, 90], [1319, 90], [1568, 90], [2093, 220]]},
};

const samplesOf = ([hertz, ms]: Note, timbre: number[]): number[] => {
  const length = (SAMPLE_RATE * ms) / 1000;
  return Array.from({length}, (_, at) => {
    const wave = timbre.reduce((sum, strength, harmonic) => sum + strength * Math.sin((2 * Math.PI * hertz * (harmonic + 1) * at) / SAMPLE_RATE), 0);
    // A note that starts or stops abruptly clicks.
    return wave * Math.min(1, at / FADE_SAMPLES, (length - at) / (4 * FADE_SAMPLES)) * Math.exp(-at / length);
  });
};

for (const [name, {timbre, volume, notes}] of Object.entries(SOUNDS)) {
  const samples = notes.flatMap(note => samplesOf(note, timbre));
  const gain = (volume * 32_767) / Math.max(...samples.map(Math.abs));
  const wav = new wavefile.WaveFile();
  wav.fromScratch(
    1,
    SAMPLE_RATE,
    '16',
    Int16Array.from(samples, sample => sample * gain),
  );
  await writeFile(new URL(`../apps/mobile/src/assets/sounds/${name}.wav`, import.meta.url), wav.toBuffer());
}
