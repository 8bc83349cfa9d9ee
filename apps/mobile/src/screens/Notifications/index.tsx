import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageHeader} from '../../components/bars/PageHeader';
import {Screen} from '../../components/containers/Screen';

export function Notifications(): ReactElement {
  const {t} = useTranslation();
  return <Screen header={<PageHeader title={t('tab_notifications')} account />} />;
}
