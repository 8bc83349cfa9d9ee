import {reasonSchema} from '@badge/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRoute} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/fields/TextField';
import {ConfirmDialog} from '../../components/messages/ConfirmDialog';
import type {DeskChange} from '../../hooks/useDesk';
import {useDraft} from '../../hooks/useDraft';

interface DialogProps<Input> {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  change: DeskChange<Input>;
  onClose: () => void;
}

function Dialog<Input>({change, onClose, ...dialog}: DialogProps<Input> & {onConfirm: () => unknown; children?: ReactNode}): ReactElement {
  const cancel = (): void => {
    if (change.isError) change.reset();
    onClose();
  };
  return <ConfirmDialog {...dialog} busy={change.isPending} error={change.error} onCancel={cancel} />;
}

/** Asks before a change, and stays open with the cause if it fails. */
export function ChangeDialog(props: DialogProps<void> & {children?: ReactNode}): ReactElement {
  return <Dialog {...props} onConfirm={() => props.change.mutate(undefined, {onSuccess: props.onClose})} />;
}

/** The same for a change that needs a reason. One that was not sent stays in its field. */
export function ReasonDialog(props: DialogProps<{reason: string}>): ReactElement {
  const {t} = useTranslation();
  const form = useForm({resolver: zodResolver(reasonSchema), defaultValues: {reason: ''}});
  useDraft(`${useRoute().key} ${props.title}`, form);
  const {control, handleSubmit, reset} = form;
  const onSuccess = (): void => {
    props.onClose();
    reset();
  };
  const send = handleSubmit(typed => props.change.mutate(typed, {onSuccess}));
  return (
    <Dialog {...props} danger onConfirm={send}>
      {/* With `blurOnSubmit`, Enter sends and Shift+Enter breaks the line. */}
      <TextField control={control} name="reason" label={t('desk_reason')} autoFocus multiline blurOnSubmit onSubmitEditing={() => send()} />
    </Dialog>
  );
}
