import {createStyles, MIN_TARGET_SIZE, radius} from 'theme';

const THUMB_SIZE = 26;
const TRACK_PADDING = 3;
export const THUMB_TRAVEL = 20;

export const useStyles = createStyles(({colors}) => ({
  target: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralFill,
  },
  trackOn: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
