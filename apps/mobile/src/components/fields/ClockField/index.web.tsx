import {type CSSProperties, type ReactElement, useState} from 'react';
import {formatDate} from '../../../localization/format';
import {fontFamilyFor, textLength} from '../../../styles/fonts';
import {colors, sizes, textStyles} from '../../../styles/theme';
import {FieldFrame} from '../FieldFrame';
import type {ClockFieldProps} from './props';

// Without a limit, browsers take years of six digits.
const LAST_FOUR_DIGIT_DAY = '9999-12-31';

const LOOK: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fontFamilyFor(''),
  fontSize: textLength(textStyles.body.size),
};

/** The browser's own date or time input, whose value has no time zone. */
export function ClockField({mode, label, value, problem, onChange, onSubmit}: ClockFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  // The browser's own language decides whether 02/06 is in February or in June.
  const inWords = mode === 'date' && value ? formatDate(value) : undefined;
  return (
    <FieldFrame label={label} hint={inWords} problem={problem} focused={focused}>
      <input
        type={mode}
        max={mode === 'date' ? LAST_FOUR_DIGIT_DAY : undefined}
        aria-label={label}
        value={value}
        style={LOOK}
        onChange={event => onChange(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </FieldFrame>
  );
}
