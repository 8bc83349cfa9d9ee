import type {Verdict} from '@badge/contract';
import type {IconName} from '../../components/assets/Icon';
import {errorText} from '../../localization/errorText';
import {i18n} from '../../localization/i18n';
import {scanResultText} from '../../localization/scanText';
import type {Outcome, OutcomeKind} from '../../machines/scanner/outcome';
import {colors} from '../../styles/theme';
import {errorCode} from '../../utils/CallError';

export const LOOKS = {
  valid: {fill: colors.successFill, tone: 'text', icon: 'check'},
  warning: {fill: colors.warning, tone: 'ink', icon: 'alert-triangle'},
  refused: {fill: colors.refusedFill, tone: 'text', icon: 'x'},
  unverified: {fill: colors.neutralFill, tone: 'text', icon: 'cloud-off'},
} as const satisfies Record<OutcomeKind, {fill: string; tone: 'text' | 'ink'; icon: IconName}>;

interface Wording {
  word: string;
  reason?: string;
  advice: string;
  holder?: Verdict['holder'];
}

export const describe = (outcome: Outcome): Wording => {
  const {t} = i18n;
  if (outcome.kind === 'unverified') {
    if (errorCode(outcome.error) === 'network') return {word: t('scan_offline'), advice: t('scan_unverified_advice')};
    return {word: t('scan_unverified'), advice: `${errorText(outcome.error)}\n${t('scan_unverified_advice')}`};
  }
  const {result, previous, holder} = outcome.verdict;
  if (previous) return {word: t('scan_repeat'), advice: `${t('scan_repeat_advice', {seconds: previous.secondsAgo})}\n${previous.place}`, holder};
  const advice = t(`scan_${result}_advice`);
  return result === 'valid'
    ? {word: t('scan_valid'), advice, holder}
    : {word: t('scan_refused'), reason: scanResultText(outcome.verdict), advice, holder};
};

/** For a screen reader: the word first, as the guard acts on it. */
export const spoken = (outcome: Outcome): string => {
  const {word, reason, holder, advice} = describe(outcome);
  return [word, reason, holder?.name, holder && i18n.t(`role_${holder.role}`), advice].filter(Boolean).join('. ');
};
