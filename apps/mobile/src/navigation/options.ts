import {DarkTheme, type Theme} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {colors} from '../styles/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.orange,
    background: colors.screen,
    card: colors.screen,
    text: colors.text,
    border: colors.divider,
    notification: colors.orange,
  },
};

/** Screens draw their own headers. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {headerShown: false};
