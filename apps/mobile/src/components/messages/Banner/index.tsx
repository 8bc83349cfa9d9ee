import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {useLargeText} from '../../../styles/useLargeText';
import {Icon, type IconName} from '../../assets/Icon';
import {Tappable} from '../../buttons/Tappable';
import {Flexible, Row, STACKED} from '../../containers/Layout';
import {Small, Strong} from '../../text/Text';

const ICONS = {violet: 'info', success: 'check-circle', warning: 'alert-triangle', danger: 'alert-circle'} as const;

const Frame = styled(Row)<{$color: string}>`
  align-items: flex-start;
  padding: 12px 14px;
  border-radius: ${sizes.radius}px;
  border: 1px solid ${({$color}) => $color}66;
  background-color: ${colors.panel};
`;

const Action = styled(Tappable)`
  justify-content: center;
  margin-bottom: -10px;
`;

export interface MessageAction {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  text: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: MessageAction;
}

export function Banner({text, title, tone = 'violet', icon = ICONS[tone], action}: BannerProps): ReactElement {
  const large = useLargeText();
  return (
    <Frame $color={colors[tone]} style={large && STACKED} role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
      <Icon name={icon} size={20} color={colors[tone]} />
      <Flexible>
        {title ? <Strong tone={tone}>{title}</Strong> : null}
        <Small>{text}</Small>
        {action && (
          <Action feedback="fade" onPress={() => action.onPress()}>
            <Strong tone="violet">{action.label}</Strong>
          </Action>
        )}
      </Flexible>
    </Frame>
  );
}
