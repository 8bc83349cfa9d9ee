import type {Verdict} from '@badge/contract';
import {i18n} from './i18n';

/** A scan's result in two or three words. */
export const scanResultText = ({result, detail = 'suspended'}: Pick<Verdict, 'result' | 'detail'>): string =>
  i18n.t(result === 'suspended' ? `badge_${detail}` : `scan_${result}`);
