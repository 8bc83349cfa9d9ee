import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ReviewQueue} from '../screens/ReviewQueue';
import type {SettingsRoute} from '../types/routes';
import {STACK_OPTIONS} from './options';
import {SettingsStack} from './SettingsStack';

const Stack = createNativeStackNavigator<SettingsRoute & {ReviewQueue: undefined}>();

export function ReviewerStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="ReviewQueue" component={ReviewQueue} />
      <Stack.Screen name="Settings" component={SettingsStack} />
    </Stack.Navigator>
  );
}
