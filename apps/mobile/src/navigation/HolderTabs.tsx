import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useMessages} from '../handlers/useMessages';
import {useReminders} from '../handlers/useReminders';
import {useNotifications} from '../hooks/useNotifications';
import {Appointments} from '../screens/Appointments';
import {Badge} from '../screens/Badge';
import {Notifications} from '../screens/Notifications';
import type {HolderTabRoutes} from '../types/routes';
import {DocumentsStack} from './DocumentsStack';
import {tab, useTabBarOptions} from './tabBar';

const Tabs = createBottomTabNavigator<HolderTabRoutes>();

export function HolderTabs(): ReactElement {
  const {t} = useTranslation();
  useMessages();
  useReminders();
  const unread = useNotifications().data?.pages[0]?.unread ?? 0;
  const count = unread > 0 && {tabBarBadge: unread, tabBarAccessibilityLabel: t('notifications_tab_unread', {unread})};
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="Home" component={Badge} options={tab(t('tab_badge'), 'credit-card')} />
      <Tabs.Screen name="Documents" component={DocumentsStack} options={{...tab(t('tab_documents'), 'file-text'), popToTopOnBlur: true}} />
      <Tabs.Screen name="Notifications" component={Notifications} options={{...tab(t('tab_notifications'), 'bell'), ...count}} />
      <Tabs.Screen name="Appointments" component={Appointments} options={tab(t('tab_appointments'), 'calendar')} />
    </Tabs.Navigator>
  );
}
