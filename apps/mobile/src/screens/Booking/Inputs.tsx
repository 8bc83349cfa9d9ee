import type {ReactElement} from 'react';
import {type Control, Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClockField} from '../../components/fields/ClockField';
import {fieldProblem} from '../../components/fields/FieldFrame';
import {TextField} from '../../components/fields/TextField';
import type {BookingDetails, TypedBooking} from './form';

export function Inputs({control, onSubmit}: {control: Control<TypedBooking, unknown, BookingDetails>; onSubmit: () => unknown}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {(['date', 'time'] as const).map(mode => (
        <Controller
          key={mode}
          control={control}
          name={mode}
          render={({field: {value, onChange}, fieldState: {error}}) => (
            <ClockField
              mode={mode}
              label={t(`booking_${mode}`)}
              value={value}
              problem={fieldProblem(error, value)}
              onChange={onChange}
              onSubmit={onSubmit}
            />
          )}
        />
      ))}
      <TextField control={control} name="place" label={t('booking_place')} onSubmitEditing={() => onSubmit()} />
      <TextField control={control} name="purpose" label={t('booking_purpose')} onSubmitEditing={() => onSubmit()} />
    </>
  );
}
