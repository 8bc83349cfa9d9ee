import {createHmac, hash, randomBytes, timingSafeEqual, type KeyObject} from 'node:crypto';

/** A session token or a gate key. The prefix tells people which, and keeps it from starting with a dash. */
export const newToken = (prefix: 'session' | 'gate'): string => `${prefix}_${randomBytes(32).toString('base64url')}`;

/** Tokens are long and random, so a plain hash hides them. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');

/** For values few enough to try one by one: e-mail codes, ID numbers, addresses. */
export const keyedHash = (key: KeyObject, text: string): string => createHmac('sha256', key).update(text).digest('base64url');

export const equalInConstantTime = (a: string, b: string): boolean => a.length === b.length && timingSafeEqual(Buffer.from(a), Buffer.from(b));
