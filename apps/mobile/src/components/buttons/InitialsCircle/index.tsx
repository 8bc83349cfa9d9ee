import {type NavigationProp, useNavigation} from '@react-navigation/native';
import {createContext, type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import type {SettingsRoute} from '../../../types/routes';
import {Strong} from '../../text/Text';
import {Tappable} from '../Tappable';

/** The signed-in user's initials, given by the root navigator. */
export const InitialsContext = createContext('');

const Circle = styled(Tappable)`
  align-items: center;
  justify-content: center;
  border-radius: ${sizes.target / 2}px;
  background-color: ${colors.orange};
`;

export function InitialsCircle(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<SettingsRoute>>();
  const initials = useContext(InitialsContext);
  return (
    // Voice control finds a button by the text that it shows.
    <Circle feedback="fade" aria-label={`${t('settings')}, ${initials}`} onPress={() => navigation.navigate('Settings')}>
      <Strong tone="ink" maxFontSizeMultiplier={1.3}>
        {initials}
      </Strong>
    </Circle>
  );
}
