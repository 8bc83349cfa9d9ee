import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {HolderRoutes} from '../types/routes';
import {HolderTabs} from './HolderTabs';
import {STACK_OPTIONS} from './options';
import {SettingsStack} from './SettingsStack';
import {VerificationStack} from './VerificationStack';

const Stack = createNativeStackNavigator<HolderRoutes>();

export function HolderStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={HolderTabs} />
      <Stack.Screen name="Verification" component={VerificationStack} />
      <Stack.Screen name="Settings" component={SettingsStack} />
    </Stack.Navigator>
  );
}
