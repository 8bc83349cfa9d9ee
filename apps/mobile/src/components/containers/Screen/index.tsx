import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {colors, sizes} from '../../../styles/theme';
import {Bounded} from '../../text/Bounded';
import {Fill} from '../Layout';

const Backdrop = styled.KeyboardAvoidingView`
  flex: 1;
  align-items: center;
  background-color: ${colors.screen};
`;

const Page = styled.View<{$wide: boolean; $top: number; $bottom: number}>`
  flex: 1;
  width: 100%;
  max-width: ${({$wide}) => ($wide ? sizes.wideColumn : sizes.column)}px;
  padding: ${({$top}) => $top}px 0 ${({$bottom}) => $bottom}px;
`;

const Content = styled.View<{$padded: boolean; $scroll: boolean}>`
  ${({$scroll}) => ($scroll ? 'flex-grow: 1; padding-bottom: 16px;' : 'flex: 1;')}
  ${({$padded}) => ($padded ? `gap: 20px; padding-left: ${sizes.gutter}px; padding-right: ${sizes.gutter}px;` : '')}
`;

const Footer = styled.View`
  gap: 8px;
  padding: 12px ${sizes.gutter}px 20px;
`;

const GROW = {flexGrow: 1};

interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, or must fill the screen. */
  scroll?: boolean;
  /** False for rows and panels that run from edge to edge. */
  padded?: boolean;
  wide?: boolean;
  children?: ReactNode;
}

export function Screen({header, footer, scroll = true, padded = true, wide = false, children}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const content = (
    <>
      {scroll ? header : <Bounded>{header}</Bounded>}
      <Content $padded={padded} $scroll={scroll}>
        {children}
      </Content>
    </>
  );
  return (
    <Backdrop behavior="padding">
      <Page $wide={wide} $top={insets.top} $bottom={aboveTabBar ? 0 : insets.bottom}>
        {scroll ? (
          <ScrollView contentContainerStyle={GROW} keyboardShouldPersistTaps="handled">
            {content}
          </ScrollView>
        ) : (
          <Fill>{content}</Fill>
        )}
        {footer ? (
          <Footer>
            <Bounded>{footer}</Bounded>
          </Footer>
        ) : null}
      </Page>
    </Backdrop>
  );
}
