import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Icon} from '../../assets/Icon';
import {Tappable} from '../../buttons/Tappable';
import {Fill} from '../../containers/Layout';
import {Small} from '../../text/Text';

const Line = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Box = styled.View<{$checked: boolean}>`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: 6px;
  border: 2px solid ${colors.violet};
  background-color: ${({$checked}) => ($checked ? colors.violet : 'transparent')};
`;

export function Checkbox({label, checked, onChange}: {label: string; checked: boolean; onChange: (checked: boolean) => void}): ReactElement {
  return (
    <Line feedback="fade" role="checkbox" aria-checked={checked} onPress={() => onChange(!checked)}>
      <Box $checked={checked}>{checked && <Icon name="check" size={18} color={colors.ink} />}</Box>
      <Fill>
        <Small>{label}</Small>
      </Fill>
    </Line>
  );
}
