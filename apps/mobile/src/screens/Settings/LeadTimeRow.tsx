import {REMINDER_LEADS_MINUTES} from '@badge/contract';
import {useMutation} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/fields/Picker';
import {toastError} from '../../components/messages/Toast';
import {ListRow} from '../../components/views/ListRow';
import {useUser} from '../../hooks/useUser';
import {changeUser} from '../../store/sessionActions';

export function LeadTimeRow(): ReactElement {
  const {t} = useTranslation();
  const {reminderLeadMinutes} = useUser();
  const [choosing, setChoosing] = useState(false);
  const change = useMutation({mutationFn: changeUser, onError: toastError});
  const choices = REMINDER_LEADS_MINUTES.map(value => ({value, label: t(`reminder_lead_${value}`)}));
  const chosen = choices.find(({value}) => value === reminderLeadMinutes);
  return (
    <>
      <ListRow
        icon="clock"
        title={t('reminder_title')}
        subtitle={change.isPending ? t('loading') : chosen?.label}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        label={t('reminder_title')}
        choices={choices}
        value={chosen?.value}
        onChange={minutes => change.mutate({reminderLeadMinutes: minutes})}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
