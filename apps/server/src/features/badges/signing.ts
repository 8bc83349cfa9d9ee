import {createHmac, randomBytes, type KeyObject} from 'node:crypto';
import {formatBadgeCode, type BadgeCode} from '@badge/contract';
import {base32nopad} from '@scure/base';
import {equalInConstantTime} from '../../crypto/tokens';

/** 16 characters. Upper-case base32 keeps the QR code in its compact alphanumeric mode. */
export const newBadgeId = (): string => base32nopad.encode(randomBytes(10));

/** HMAC-SHA256, cut to 128 bits. The key version is signed too, so raising it ends every code already handed out. */
const signature = (key: KeyObject, keyVersion: number, badgeId: string, window: number): string =>
  base32nopad.encode(createHmac('sha256', key).update(`${keyVersion}.${badgeId}.${window}`).digest().subarray(0, 16));

export const signBadgeCode = (key: KeyObject, keyVersion: number, badgeId: string, window: number): string =>
  formatBadgeCode({badgeId, window, signature: signature(key, keyVersion, badgeId, window)});

export const isSignedBy = (key: KeyObject, keyVersion: number, code: BadgeCode): boolean =>
  equalInConstantTime(code.signature, signature(key, keyVersion, code.badgeId, code.window));
