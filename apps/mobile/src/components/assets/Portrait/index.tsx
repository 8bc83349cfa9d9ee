import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {colors} from '../../../styles/theme';
import {Icon} from '../Icon';

const Frame = styled.View<{$size: number; $round: boolean}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size, $round}) => ($round ? $size / 2 : $size / 8)}px;
  overflow: hidden;
  align-items: center;
  justify-content: center;
  background-color: ${colors.pressed};
`;

interface PictureProps {
  uri?: string | null;
  label: string;
}

/** Fills its parent. Faces and ID cards never reach the image cache on disk. */
export function Picture({uri, label, fit = 'cover'}: PictureProps & {fit?: 'cover' | 'contain'}): ReactElement | null {
  return uri ? (
    <Image source={{uri}} accessible accessibilityLabel={label} cachePolicy="none" contentFit={fit} style={StyleSheet.absoluteFill} />
  ) : null;
}

export function Portrait({uri, label, size, round = false}: PictureProps & {size: number; round?: boolean}): ReactElement {
  return (
    <Frame $size={size} $round={round}>
      {uri ? <Picture uri={uri} label={label} /> : <Icon name="user" size={size / 2} color={colors.muted} />}
    </Frame>
  );
}
