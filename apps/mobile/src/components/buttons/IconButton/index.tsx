import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {Icon, type IconName} from '../../assets/Icon';
import {Tappable} from '../Tappable';

const Circle = styled(Tappable)<{$background: string}>`
  align-items: center;
  justify-content: center;
  border-radius: ${sizes.target / 2}px;
  background-color: ${({$background}) => $background};
`;

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. */
  label: string;
  onPress: () => unknown;
  color?: string;
  background?: string;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, color, background = 'transparent', disabled}: IconButtonProps): ReactElement {
  return (
    <Circle $background={background} aria-label={label} disabled={disabled} onPress={() => onPress()}>
      <Icon name={icon} size={24} color={disabled ? colors.muted : color} />
    </Circle>
  );
}
