import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

/** A screen stays mounted behind others, so it asks again whenever it comes back to the front. */
export const useRefetchOnFocus = (refetch: (options: {cancelRefetch: boolean}) => unknown): void =>
  useFocusEffect(useCallback(() => void refetch({cancelRefetch: false}), [refetch]));
