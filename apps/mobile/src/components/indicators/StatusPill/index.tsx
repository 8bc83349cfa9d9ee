import type {Standing} from '@badge/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {colors, type Tone} from '../../../styles/theme';
import {Icon, type IconName} from '../../assets/Icon';
import {Row} from '../../containers/Layout';
import {Caption} from '../../text/Text';

const Outline = styled(Row)<{$color: string}>`
  padding: 2px 10px;
  border-radius: 20px;
  border: 1px solid ${({$color}) => $color};
`;

export function StatusPill({label, tone = 'text', icon}: {label: string; tone?: Tone; icon?: IconName}): ReactElement {
  // The outer row keeps the outline at the width of its words inside a column.
  return (
    <Row>
      <Outline $gap={4} $color={colors[tone]}>
        {icon && <Icon name={icon} size={12} color={colors[tone]} />}
        <Caption tone={tone}>{label}</Caption>
      </Outline>
    </Row>
  );
}

const STANDING_TONES: Record<Standing, Tone> = {active: 'success', suspended: 'danger', revoked: 'danger', inactive: 'muted', lapsed: 'warning'};

export function StandingPill({standing, tone = STANDING_TONES[standing]}: {standing: Standing; tone?: Tone}): ReactElement {
  const {t} = useTranslation();
  return <StatusPill label={t(`standing_${standing}`)} tone={tone} />;
}
