import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes} from '../../styles/theme';

/** The page's title, the card's strip and the tab bar. */
const BARS = 72 + 54 + 60;
const BANNER = 76;
const CODE_SIDE = {min: 170, max: 340};

interface CardSizes {
  padding: number;
  portrait: number;
  /** The side of the square that the code may fill. */
  code: number;
}

/** Gives the code all the room that leaves it whole on the screen, with no scrolling. */
export const useCardSizes = (underBanner = false): CardSizes => {
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const tall = height - top - bottom;
  const [padding, portrait] = tall < 640 ? [12, 64] : [16, 88];
  const across = Math.min(width, sizes.column) - 2 * (sizes.gutter + padding);
  const down = tall - BARS - portrait - 4 * padding - (underBanner ? BANNER : 0);
  return {padding, portrait, code: Math.max(CODE_SIDE.min, Math.min(CODE_SIDE.max, across, down))};
};
