import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/assets/Icon';
import {Caption} from '../components/text/Text';
import {fontFamilyFor} from '../styles/fonts';
import {colors, sizes} from '../styles/theme';

const BAR_HEIGHT = 60;
// A label may use its tab's padding, which the longest needs on a small phone.
const LABEL = {marginHorizontal: -5, maxWidth: '120%'} as const;

export const useTabBarOptions = (): BottomTabNavigationOptions => {
  const {bottom} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  return {
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarActiveTintColor: colors.orange,
    tabBarInactiveTintColor: colors.muted,
    tabBarStyle: {height: BAR_HEIGHT + bottom, paddingTop: 2, paddingHorizontal: Math.max(0, (width - sizes.column) / 2)},
    tabBarBadgeStyle: {color: colors.ink, fontFamily: fontFamilyFor('', true), fontSize: 11},
  };
};

export const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({color}) => <Icon name={icon} color={color} />,
  tabBarLabel: ({color}) => (
    <Caption center numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1} style={[LABEL, {color}]}>
      {title}
    </Caption>
  ),
});
