import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PageHeader} from '../../components/bars/PageHeader';
import {Screen} from '../../components/containers/Screen';

export function ReviewQueue(): ReactElement {
  const {t} = useTranslation();
  return <Screen header={<PageHeader title={t('role_reviewer')} account />} />;
}
