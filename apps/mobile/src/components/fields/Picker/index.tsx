import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Icon} from '../../assets/Icon';
import {Tappable} from '../../buttons/Tappable';
import {Fill, Gutter} from '../../containers/Layout';
import {Sheet} from '../../containers/Sheet';
import {Body} from '../../text/Text';
import {ChoiceList, type ChoiceListProps} from '../ChoiceList';
import {FieldFrame} from '../FieldFrame';

interface ChoiceSheetProps<Value> extends ChoiceListProps<Value> {
  visible: boolean;
  onClose: () => void;
}

/** A choice list in a sheet, which closes on a choice. */
export function ChoiceSheet<Value extends string | number>({visible, onClose, onChange, ...list}: ChoiceSheetProps<Value>): ReactElement {
  const choose = (value: Value): void => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet visible={visible} title={list.label} onClose={onClose}>
      <Gutter>
        <ChoiceList {...list} onChange={choose} />
      </Gutter>
    </Sheet>
  );
}

const Opener = styled(Tappable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

interface PickerFieldProps {
  label: string;
  chosen?: string;
  problem?: string;
  open: boolean;
  onPress: () => void;
}

/** An underlined field whose value is chosen elsewhere. */
export function PickerField({label, chosen, problem, open, onPress}: PickerFieldProps): ReactElement {
  const {t} = useTranslation();
  const shown = chosen || t('choose');
  return (
    <FieldFrame label={label} problem={problem} focused={open}>
      <Opener feedback="fade" aria-label={`${label}: ${shown}`} onPress={onPress}>
        <Fill>
          <Body tone={chosen ? 'text' : 'muted'}>{shown}</Body>
        </Fill>
        <Icon name="chevron-down" color={colors.muted} />
      </Opener>
    </FieldFrame>
  );
}

/** A field that opens its choices in a sheet. */
export function Picker<Value extends string | number>({problem, ...list}: ChoiceListProps<Value> & {problem?: string}): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = list.choices.find(choice => choice.value === list.value);
  return (
    <>
      <PickerField label={list.label} chosen={chosen?.label} problem={problem} open={open} onPress={() => setOpen(true)} />
      <ChoiceSheet {...list} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
