import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Settings} from '../screens/Settings';
import {STACK_OPTIONS} from './options';

const Stack = createNativeStackNavigator<{SettingsHome: undefined}>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SettingsHome" component={Settings} />
    </Stack.Navigator>
  );
}
