import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {DocumentPhoto} from '../screens/DocumentPhoto';
import {Documents} from '../screens/Documents';
import type {DocumentsRoutes} from '../types/tabsRoutes';
import {STACK_OPTIONS} from './options';

const Stack = createNativeStackNavigator<DocumentsRoutes>();

export function DocumentsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DocumentList" component={Documents} />
      <Stack.Screen name="DocumentPhoto" component={DocumentPhoto} />
    </Stack.Navigator>
  );
}
