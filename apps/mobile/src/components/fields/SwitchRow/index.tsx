import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import type {IconName} from '../../assets/Icon';
import {Tappable} from '../../buttons/Tappable';
import {Direction} from '../../containers/Direction';
import {ListRow} from '../../views/ListRow';

// Only the web reads `activeThumbColor`.
const LOOK = {trackColor: {false: colors.divider, true: colors.gradientStart}, thumbColor: colors.text, activeThumbColor: colors.text};

// The platform's switch is smaller than a thumb, so it only shows the state and the target around it takes the press.
const FOR_SHOW = {'aria-hidden': true, inert: true, style: {pointerEvents: 'none'}} as const;

const Target = styled(Tappable)`
  align-items: center;
  justify-content: center;
`;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...row}: SwitchRowProps): ReactElement {
  const control = (
    <Target role="switch" feedback="fade" aria-label={row.title} aria-checked={value} onPress={() => onChange(!value)}>
      <Direction value="ltr" {...FOR_SHOW}>
        <Switch value={value} {...LOOK} />
      </Direction>
    </Target>
  );
  return <ListRow {...row} trailing={control} />;
}
