import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageHeader} from '../../components/bars/PageHeader';
import {Screen} from '../../components/containers/Screen';

export function Settings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return <Screen header={<PageHeader title={t('settings')} onBack={navigation.goBack} />} />;
}
