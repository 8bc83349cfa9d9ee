import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {colors} from '../../../styles/theme';
import type {IconName} from '../../assets/Icon';
import {Direction} from '../../containers/Direction';
import {ListRow} from '../../views/ListRow';

const TRACK = {false: colors.divider, true: colors.gradientStart};

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({value, onChange, ...row}: SwitchRowProps): ReactElement {
  const control = (
    <Direction value="ltr">
      <Switch aria-label={row.title} value={value} onValueChange={onChange} trackColor={TRACK} thumbColor={colors.text} />
    </Direction>
  );
  return <ListRow {...row} trailing={control} />;
}
