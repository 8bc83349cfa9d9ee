import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {sizes} from '../../../styles/theme';
import {Column} from '../Layout';

const SIDE_BY_SIDE_FROM = 760;

/** Two columns in a wide window, one under the other on a phone. An empty pane takes no room. */
export function Panes({main, side}: {main: ReactNode; side: ReactNode}): ReactElement {
  const wide = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  return (
    <View style={{flexDirection: wide ? 'row' : 'column', gap: sizes.gutter}}>
      {main ? <Column style={wide && {flex: 3}}>{main}</Column> : null}
      <Column style={wide && {flex: 2}}>{side}</Column>
    </View>
  );
}
