export const PIN_DIGITS = 6;
export const PIN_TRIES = 5;

const RUNS = ['012345678901234', '432109876543210'];

/** A repeat (000000, 121212, 123123), or a run in either direction (123456, 654321, 567890). */
export const pinFault = (pin: string): 'repeat' | 'run' | undefined => {
  if (/^(\d{1,3})\1+$/.test(pin)) return 'repeat';
  return RUNS.some(run => run.includes(pin)) ? 'run' : undefined;
};
