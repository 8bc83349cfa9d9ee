import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {VerificationIntro} from '../screens/VerificationIntro';
import {STACK_OPTIONS} from './options';

const Stack = createNativeStackNavigator<{Intro: undefined}>();

export function VerificationStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Intro" component={VerificationIntro} />
    </Stack.Navigator>
  );
}
