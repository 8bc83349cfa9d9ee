import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {type ReactElement, useState} from 'react';
import {Keyboard, Platform, View} from 'react-native';
import {formatDate} from '../../../localization/format';
import {PickerField} from '../Picker';
import type {ClockFieldProps} from './props';

// The picker works in UTC, which has no offset to be wrong about and skips no hour: the digits chosen are the digits sent.
const MODES = {
  date: {
    toInstant: (date: string): Date => (date ? new Date(`${date}T12:00Z`) : new Date()),
    fromInstant: (instant: Date): string => instant.toISOString().slice(0, 10),
    display: 'inline',
  },
  time: {
    toInstant: (time: string): Date => new Date(`2000-01-01T${time || '09:00'}Z`),
    fromInstant: (instant: Date): string => instant.toISOString().slice(11, 16),
    display: 'spinner',
  },
} as const;

/** A date or a time of day: Android's dialog, or iOS's picker under the field. */
export function ClockField({mode, label, value, problem, onChange}: ClockFieldProps): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const {toInstant, fromInstant, display} = MODES[mode];
  const picker = {mode, value: toInstant(value), timeZoneName: 'UTC', onValueChange: (_: unknown, chosen: Date) => onChange(fromInstant(chosen))};

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open({...picker, is24Hour: true});
    // iOS reports changes only, so the value that it opens on counts as chosen.
    if (!value) onChange(fromInstant(picker.value));
    setUnfolded(!unfolded);
  };

  return (
    <View>
      <PickerField label={label} chosen={mode === 'date' ? formatDate(value) : value} problem={problem} open={unfolded} onPress={open} />
      {unfolded && <DateTimePicker {...picker} display={display} themeVariant="dark" />}
    </View>
  );
}
