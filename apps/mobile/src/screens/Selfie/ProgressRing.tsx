import {PROMPTS} from '@badge/contract';
import {type ReactElement, useEffect, useState} from 'react';
import {G, Path} from 'react-native-svg';
import {colors} from '../../styles/theme';
import {TICKS_PER_PROMPT, ticksOf} from './stageGeometry';

const DIM_LENGTH = 7;
const LIT_LENGTH = 13;

/** Lights its ticks one by one, and is full when the frame is taken. */
function Countdown({part, duration, color}: {part: number; duration: number; color: string}): ReactElement {
  const [lit, setLit] = useState(1);
  useEffect(() => {
    const start = Date.now();
    const light = (): void => setLit(Math.min(TICKS_PER_PROMPT, Math.round(((Date.now() - start) / duration) * TICKS_PER_PROMPT) + 1));
    const timer = setInterval(light, duration / TICKS_PER_PROMPT);
    return () => clearInterval(timer);
  }, [duration]);
  return <Path d={ticksOf(part, lit, LIT_LENGTH)} stroke={color} />;
}

export interface RingProgress {
  /** For each prompt that is over, whether it was seen done. */
  results: boolean[];
  /** A new `round` starts it again. */
  countdown?: {round: number; duration: number; afterMiss: boolean};
}

const TRACK = PROMPTS.map((_, part) => ticksOf(part, TICKS_PER_PROMPT, DIM_LENGTH)).join('');

/** A part for each prompt. It goes inside the stage's SVG. */
export function ProgressRing({results, countdown}: RingProgress): ReactElement {
  return (
    <G strokeWidth={3.5} strokeLinecap="round">
      <Path d={TRACK} stroke={colors.divider} />
      {results.map((seen, part) => (
        <Path key={part} d={ticksOf(part, TICKS_PER_PROMPT, seen ? LIT_LENGTH : DIM_LENGTH)} stroke={seen ? colors.success : colors.warning} />
      ))}
      {countdown && (
        <Countdown
          key={countdown.round}
          part={results.length}
          duration={countdown.duration}
          color={countdown.afterMiss ? colors.warning : colors.violet}
        />
      )}
    </G>
  );
}
