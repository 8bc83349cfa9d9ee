import type {ReactElement, ReactNode} from 'react';
import styled from 'styled-components/native';
import {Icon, type IconName} from '../../components/assets/Icon';
import {Heading, Small} from '../../components/text/Text';
import {colors, type Tone} from '../../styles/theme';

/** Holds the code's place on the card. */
export const CodeWell = styled.View<{$side: number}>`
  min-height: ${({$side}) => $side}px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background-color: ${colors.screen};
`;

interface CodeAbsentProps {
  side: number;
  icon: IconName;
  tone: Tone;
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function CodeAbsent({side, icon, tone, title, advice, children}: CodeAbsentProps): ReactElement {
  return (
    <CodeWell $side={side} role="status" aria-live="polite">
      <Icon name={icon} size={32} color={colors[tone]} />
      <Heading center>{title}</Heading>
      <Small center tone="muted">
        {advice}
      </Small>
      {children}
    </CodeWell>
  );
}
