import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {Title} from '../../text/Text';

const Cell = styled.View<{$color: string}>`
  flex: 1;
  max-width: 48px;
  height: 56px;
  align-items: center;
  justify-content: center;
  border-color: ${({$color}) => $color};
`;

const Box = styled(Cell)`
  border-width: 1.5px;
  border-radius: ${sizes.radius}px;
  background-color: ${colors.panel};
`;

const Segment = styled(Cell)`
  max-width: 42px;
  border-bottom-width: 3px;
`;

const Dot = styled.View`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  background-color: ${colors.text};
`;

interface DigitCellProps {
  /** A box that shows its digit, or else a segment that hides it. */
  boxed: boolean;
  digit?: string;
  active: boolean;
  refused: boolean;
}

export function DigitCell({boxed, digit, active, refused}: DigitCellProps): ReactElement {
  const resting = active ? colors.orange : colors.muted;
  const color = refused ? colors.danger : resting;
  if (!boxed) return <Segment $color={color}>{digit ? <Dot /> : null}</Segment>;
  return (
    <Box $color={color} testID="code-box">
      <Title role="none">{digit}</Title>
    </Box>
  );
}
