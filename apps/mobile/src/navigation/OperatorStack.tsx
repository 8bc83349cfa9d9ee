import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Scanner} from '../screens/Scanner';
import type {SettingsRoute} from '../types/routes';
import {STACK_OPTIONS} from './options';
import {SettingsStack} from './SettingsStack';

const Stack = createNativeStackNavigator<SettingsRoute & {Scanner: undefined}>();

export function OperatorStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Scanner" component={Scanner} />
      <Stack.Screen name="Settings" component={SettingsStack} />
    </Stack.Navigator>
  );
}
