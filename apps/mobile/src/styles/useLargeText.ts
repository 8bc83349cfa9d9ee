import {useWindowDimensions} from 'react-native';
import {sizes} from './theme';

/** Whether the reader's text is large for this screen. The height plays no part, so a keyboard never changes the answer. */
export const useLargeText = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
};
