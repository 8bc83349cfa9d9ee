import {type HolderDocument, MAX_DIPLOMA_PAGES} from '@badge/contract';
import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import type {DocumentsRoutes} from '../../types/tabsRoutes';
import {DocumentRow} from './DocumentRow';
import {Section} from './Section';

export function Diploma({pages}: {pages: HolderDocument[]}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<DocumentsRoutes>>();
  const photograph = (replaces?: string): void => navigation.navigate('DocumentPhoto', {kind: 'diploma_page', replaces});
  const rows = pages.map((page, index) => (
    <DocumentRow key={page.id} document={page} name={t('documents_page', {number: index + 1})} onReplace={() => photograph(page.id)} />
  ));
  return (
    <Section title={t('documents_diploma')} hint={t('documents_diploma_hint')} rows={rows}>
      {pages.length < MAX_DIPLOMA_PAGES && <Button kind="outlined" icon="plus" label={t('documents_diploma_page_add')} onPress={photograph} />}
    </Section>
  );
}
