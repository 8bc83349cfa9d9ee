import {LANGUAGES} from '@badge/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/fields/Picker';
import {useLanguage} from '../../localization/i18n';
import {LANGUAGE_NAMES} from '../../localization/languages';
import {chooseLanguage} from '../../store/preferenceActions';

const CHOICES = LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}));

export function LanguageSheet(sheet: {visible: boolean; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  return <ChoiceSheet {...sheet} label={t('language')} choices={CHOICES} value={useLanguage()} onChange={chooseLanguage} />;
}
