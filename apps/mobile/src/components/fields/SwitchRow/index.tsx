import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {colors} from '../../../styles/theme';
import type {IconName} from '../../assets/Icon';
import {Direction} from '../../containers/Direction';
import {ListRow} from '../../views/ListRow';

// Only the web reads `activeThumbColor`.
const LOOK = {trackColor: {false: colors.divider, true: colors.gradientStart}, thumbColor: colors.text, activeThumbColor: colors.text};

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
      <Switch aria-label={row.title} value={value} onValueChange={onChange} hitSlop={12} {...LOOK} />
    </Direction>
  );
  return <ListRow {...row} trailing={control} />;
}
