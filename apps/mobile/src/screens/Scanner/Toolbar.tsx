import {type NavigationProp, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Icon} from '../../components/assets/Icon';
import {IconButton} from '../../components/buttons/IconButton';
import {Tappable} from '../../components/buttons/Tappable';
import {Fill, Row} from '../../components/containers/Layout';
import {Small, Strong} from '../../components/text/Text';
import {colors, sizes} from '../../styles/theme';
import type {OperatorRoutes} from '../../types/operatorRoutes';

export const TOOLBAR_HEIGHT = 56;

const Bar = styled(Row).attrs({$gap: 4})`
  min-height: ${TOOLBAR_HEIGHT}px;
  padding: 5px;
  border-radius: ${TOOLBAR_HEIGHT / 2}px;
  border: 1px solid ${colors.divider};
  background-color: ${colors.screen};
`;

const ShiftLink = styled(Tappable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 0 12px;
  border-radius: ${sizes.target / 2}px;
`;

const Divider = styled.View`
  width: 1px;
  height: 24px;
  background-color: ${colors.divider};
`;

const LIT = {color: colors.ink, background: colors.orange};

interface Toggle {
  on: boolean;
  toggle: () => void;
}

/** `torch` is left out for a camera that has none. */
export function Toolbar({total, mute, torch}: {total?: number; mute: Toggle; torch?: Toggle}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<OperatorRoutes>>();
  return (
    <Bar>
      <ShiftLink onPress={() => navigation.navigate('Shift')}>
        <Icon name="list" size={20} />
        <Fill>
          <Small numberOfLines={1}>{t('shift_title')}</Small>
        </Fill>
        <Strong>{total}</Strong>
      </ShiftLink>
      <Divider />
      {torch && <IconButton icon="zap" label={t(torch.on ? 'scan_torch_off' : 'scan_torch_on')} onPress={torch.toggle} {...(torch.on && LIT)} />}
      <IconButton
        icon={mute.on ? 'volume-x' : 'volume-2'}
        label={t(mute.on ? 'scan_unmute' : 'scan_mute')}
        onPress={mute.toggle}
        {...(mute.on && LIT)}
      />
    </Bar>
  );
}
