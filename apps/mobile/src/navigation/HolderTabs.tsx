import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Appointments} from '../screens/Appointments';
import {Badge} from '../screens/Badge';
import {Documents} from '../screens/Documents';
import {Notifications} from '../screens/Notifications';
import type {HolderTabRoutes} from '../types/routes';
import {tab, useTabBarOptions} from './tabBar';

const Tabs = createBottomTabNavigator<HolderTabRoutes>();

export function HolderTabs(): ReactElement {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="Home" component={Badge} options={tab(t('tab_badge'), 'credit-card')} />
      <Tabs.Screen name="Documents" component={Documents} options={tab(t('tab_documents'), 'file-text')} />
      <Tabs.Screen name="Notifications" component={Notifications} options={tab(t('tab_notifications'), 'bell')} />
      <Tabs.Screen name="Appointments" component={Appointments} options={tab(t('tab_appointments'), 'calendar')} />
    </Tabs.Navigator>
  );
}
