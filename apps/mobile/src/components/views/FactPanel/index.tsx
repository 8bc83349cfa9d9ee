import type {ReactElement} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {Small, Strong} from '../../text/Text';

const Panel = styled.View`
  gap: 14px;
  padding: 16px 20px;
  border-radius: ${sizes.radius}px;
  background-color: ${colors.panel};
`;

interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
}

export function FactPanel({facts}: {facts: readonly Fact[]}): ReactElement {
  return (
    <Panel>
      {facts
        .filter(fact => fact.value)
        .map(({label, value}) => (
          <View key={label} accessible>
            <Small tone="muted">{label}</Small>
            <Strong selectable>{value}</Strong>
          </View>
        ))}
    </Panel>
  );
}
