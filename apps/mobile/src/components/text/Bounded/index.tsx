import {createContext, type ReactElement, type ReactNode, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {sizes, textGrowth} from '../../../styles/theme';

/** The most that the reader's text size may enlarge text here. */
export const GrowthLimit = createContext<number | undefined>(undefined);

interface BoundedProps {
  /** Beside a code or a camera, which needs the room on a short screen. */
  tight?: boolean;
  children: ReactNode;
}

/** For what cannot scroll away, or must be seen whole. Its text grows less, so that large text leaves room for the rest. */
export function Bounded({tight = false, children}: BoundedProps): ReactElement {
  const short = useWindowDimensions().height < sizes.shortScreen;
  const outer = useContext(GrowthLimit) ?? textGrowth.bounded;
  return <GrowthLimit value={tight && short ? textGrowth.tight : outer}>{children}</GrowthLimit>;
}
