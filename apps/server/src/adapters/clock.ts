import type {Clock} from '../ports/clock';

export const systemClock: Clock = {now: () => new Date()};
