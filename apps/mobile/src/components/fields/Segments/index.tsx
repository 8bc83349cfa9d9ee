import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Tappable} from '../../buttons/Tappable';
import {Row} from '../../containers/Layout';
import {Bounded} from '../../text/Bounded';
import {Strong} from '../../text/Text';
import type {ChoiceListProps} from '../ChoiceList';

const Segment = styled(Tappable)<{$chosen: boolean}>`
  flex: 1;
  align-self: stretch;
  justify-content: center;
  border-bottom-width: 2px;
  border-bottom-color: ${({$chosen}) => ($chosen ? colors.violet : colors.divider)};
`;

/** Chooses which list shows below. */
export function Segments<Value extends string>({label, choices, value, onChange}: ChoiceListProps<Value>): ReactElement {
  return (
    <Row $gap={0} role="tablist" aria-label={label}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Segment key={choice.value} role="tab" aria-selected={chosen} $chosen={chosen} onPress={() => onChange(choice.value)}>
            <Bounded tight>
              <Strong center tone={chosen ? 'violet' : 'muted'}>
                {choice.label}
              </Strong>
            </Bounded>
          </Segment>
        );
      })}
    </Row>
  );
}
