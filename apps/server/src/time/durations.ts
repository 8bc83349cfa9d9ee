export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const after = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);
export const before = (instant: Date, ms: number): Date => after(instant, -ms);
export const secondsBetween = (from: Date, to: Date): number => Math.ceil((to.getTime() - from.getTime()) / SECOND);
