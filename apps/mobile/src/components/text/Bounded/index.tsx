import {createContext, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {sizes, textGrowth} from '../../../styles/theme';

/** The most that the reader's text size may enlarge text here. */
export const GrowthLimit = createContext<number | undefined>(undefined);

/** For what shares the screen with a live scanner. It cannot scroll, so its text grows only as far as there is room. */
export function Bounded({children}: {children: ReactNode}): ReactElement {
  const short = useWindowDimensions().height < sizes.shortScreen;
  return <GrowthLimit value={short ? textGrowth.tight : textGrowth.bounded}>{children}</GrowthLimit>;
}
