import type {ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';
import type {WritingDirection} from '../../../localization/languages';

/** Lays its children out in one direction, whatever the language: digits and arrows keep theirs in Arabic. */
export function Direction({value, style, ...props}: ViewProps & {value: WritingDirection}): ReactElement {
  const directed = Platform.OS === 'web' ? {dir: value, style} : {style: [style, {direction: value}]};
  return <View {...props} {...directed} />;
}
