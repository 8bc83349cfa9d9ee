import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {IconButton} from '../../buttons/IconButton';
import {Bounded, GrowthLimit} from '../../text/Bounded';
import {Heading} from '../../text/Text';
import {Fill, Row} from '../Layout';

const Scrim = styled.KeyboardAvoidingView<{$floating: boolean}>`
  flex: 1;
  align-items: center;
  justify-content: ${({$floating}) => ($floating ? 'center' : 'flex-end')};
  background-color: ${colors.scrim};
`;

const Panel = styled.View<{$floating: boolean; $bottom: number}>`
  width: 100%;
  max-width: ${sizes.column}px;
  max-height: 88%;
  padding-bottom: ${({$bottom}) => $bottom + 20}px;
  border-radius: ${({$floating}) => ($floating ? '20px' : '20px 20px 0 0')};
  background-color: ${colors.panel};
`;

const TitleRow = styled(Row)`
  margin: 12px 0 4px;
  padding-start: ${sizes.gutter}px;
  padding-end: 12px;
`;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and floats in the middle of a wider screen. Its content runs from edge to edge. */
export function Sheet({visible, title, onClose, footer, children}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  const floating = useWindowDimensions().width > sizes.column;
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim behavior="padding" $floating={floating}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Panel $floating={floating} $bottom={bottom}>
          <TitleRow>
            <Fill>
              <Bounded>
                <Heading role="heading">{title}</Heading>
              </Bounded>
            </Fill>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </TitleRow>
          <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
            <GrowthLimit value={undefined}>{children}</GrowthLimit>
          </ScrollView>
          <Bounded>{footer}</Bounded>
        </Panel>
      </Scrim>
    </Modal>
  );
}
