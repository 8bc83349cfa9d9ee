import type {ReactElement, ReactNode} from 'react';
import type {FieldError} from 'react-hook-form';
import styled from 'styled-components/native';
import {i18n} from '../../../localization/i18n';
import {colors} from '../../../styles/theme';
import {Column, Row} from '../../containers/Layout';
import {Problem} from '../../text/Problem';
import {Small} from '../../text/Text';

const Underlined = styled(Row)<{$color: string}>`
  margin-bottom: 4px;
  border-bottom-width: 1.5px;
  border-bottom-color: ${({$color}) => $color};
`;

/** The schemas' own messages are for API clients, in English, so a field words its error by kind. */
export const fieldProblem = (error: FieldError | undefined, value: unknown, invalidText?: string): string | undefined => {
  if (!error) return undefined;
  if (error.type === 'server') return error.message;
  if (!String(value ?? '').trim()) return i18n.t('field_required');
  return error.type === 'too_big' ? i18n.t('field_too_long') : (invalidText ?? i18n.t('field_invalid'));
};

interface FieldFrameProps {
  label: string;
  hint?: string;
  problem?: string;
  focused?: boolean;
  children: ReactNode;
}

/** A small violet label, an underlined value, and its hint or error. */
export function FieldFrame({label, hint, problem, focused, children}: FieldFrameProps): ReactElement {
  const resting = focused ? colors.violet : colors.muted;
  return (
    <Column $gap={0}>
      <Small tone="violet">{label}</Small>
      <Underlined $color={problem ? colors.danger : resting}>{children}</Underlined>
      <Problem text={problem} />
      {hint && !problem ? <Small tone="muted">{hint}</Small> : null}
    </Column>
  );
}
