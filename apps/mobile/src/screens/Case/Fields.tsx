import type {CardFields} from '@badge/contract';
import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/fields/TextField';
import {FactPanel} from '../../components/views/FactPanel';
import {formatDate} from '../../localization/format';

export function CardFacts({fields}: {fields: CardFields}): ReactElement {
  const {t} = useTranslation();
  return (
    <FactPanel
      facts={[
        {label: t('surname'), value: fields.surname},
        {label: t('given_names'), value: fields.givenNames},
        {label: t('id_number'), value: fields.idNumber},
        {label: t('birth_date'), value: formatDate(fields.birthDate)},
        {label: t('id_expiry'), value: formatDate(fields.idExpiry)},
      ]}
    />
  );
}

export function CardInputs({control, onSubmit}: {control: Control<CardFields>; onSubmit: () => unknown}): ReactElement {
  const {t} = useTranslation();
  const field = {control, autoCorrect: false, autoComplete: 'off', onSubmitEditing: () => onSubmit()} as const;
  const text = {...field, autoCapitalize: 'characters'} as const;
  const date = {...field, inputMode: 'decimal', hint: t('case_date_hint'), invalidText: t('case_date_invalid')} as const;
  return (
    <>
      <TextField {...text} name="surname" label={t('surname')} />
      <TextField {...text} name="givenNames" label={t('given_names')} />
      <TextField {...text} name="idNumber" label={t('id_number')} invalidText={t('case_number_invalid')} />
      <TextField {...date} name="birthDate" label={t('birth_date')} hint={t('case_birth_hint')} />
      <TextField {...date} name="idExpiry" label={t('id_expiry')} />
    </>
  );
}
