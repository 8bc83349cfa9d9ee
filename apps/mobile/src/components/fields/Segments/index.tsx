import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {useLargeText} from '../../../styles/useLargeText';
import {Tappable} from '../../buttons/Tappable';
import {Row, STACKED} from '../../containers/Layout';
import {Strong} from '../../text/Text';
import type {ChoiceListProps} from '../ChoiceList';

const Segment = styled(Tappable)<{$chosen: boolean; $stacked: boolean}>`
  ${({$stacked}) => ($stacked ? '' : 'flex: 1; align-self: stretch;')}
  justify-content: center;
  border-bottom-width: 2px;
  border-bottom-color: ${({$chosen}) => ($chosen ? colors.violet : colors.divider)};
`;

/** Chooses which list shows below. */
export function Segments<Value extends string>({label, choices, value, onChange}: ChoiceListProps<Value>): ReactElement {
  const stacked = useLargeText();
  return (
    <Row $gap={0} style={stacked && STACKED} role="tablist" aria-label={label}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Segment key={choice.value} role="tab" aria-selected={chosen} $chosen={chosen} $stacked={stacked} onPress={() => onChange(choice.value)}>
            <Strong center tone={chosen ? 'violet' : 'muted'}>
              {choice.label}
            </Strong>
          </Segment>
        );
      })}
    </Row>
  );
}
