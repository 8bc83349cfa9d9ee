import {execFileSync} from 'node:child_process';

/** The live model workers that a process has started. */
export const workersOf = (parent: number, kind: 'faces' | 'cards'): number[] =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], {encoding: 'utf8'})
    .split('\n')
    .map(line => line.trim().split(/\s+/))
    .filter(words => Number(words[1]) === parent && words.at(-1) === kind)
    .map(([pid]) => Number(pid));

/** A process that has ended stays a zombie until it is reaped, which in a container may be never. */
export const isRunning = (pid: number): boolean =>
  execFileSync('ps', ['-A', '-o', 'pid=,stat='], {encoding: 'utf8'})
    .split('\n')
    .some(line => new RegExp(`^\\s*${pid}\\s+[^Z\\s]`).test(line));
