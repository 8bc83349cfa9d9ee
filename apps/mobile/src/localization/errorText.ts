import {CallError} from '../utils/CallError';
import {formatWait} from './format';
import {i18n, type TextKey} from './i18n';

/** Any failure as a sentence: the string `error_<code>`, which may use {{wait}}, or a general one. */
export const errorText = (error: unknown): string => {
  if (!(error instanceof CallError)) return i18n.t('error_unexpected');
  const general = (error.status ?? 0) >= 500 ? 'error_server' : 'error_unexpected';
  return i18n.t([`error_${error.code}` as TextKey, general], {wait: formatWait(error.retryAfter ?? 60)});
};
