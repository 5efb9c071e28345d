import {useWindowDimensions} from 'react-native';

// The scorecard and a foursome's entry panel need this height at full size.
const MIN_REGULAR_HEIGHT = 800;

/** Whether the screen is short enough for the round's lower rows. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
