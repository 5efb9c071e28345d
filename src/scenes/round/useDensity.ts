import {useWindowDimensions} from 'react-native';

import type {Density} from 'components/ScorecardGrid';

// The window heights at which the card and a foursome's keys fit together.
const MIN_REGULAR_HEIGHT = 800;
const MIN_SPACIOUS_HEIGHT = 900;

/** Returns how high the round's rows can be on this screen. */
export function useDensity(): Density {
  const {height} = useWindowDimensions();
  if (height < MIN_REGULAR_HEIGHT) {
    return 'compact';
  }
  return height < MIN_SPACIOUS_HEIGHT ? 'regular' : 'spacious';
}
