import {StyleSheet} from 'react-native';

import {createStyles, MIN_TARGET_SIZE, spacing} from 'theme';

/** The space between a row's indent and its text, which holds its node. */
export const NODE_GUTTER = 17;
export const NODE_Y = MIN_TARGET_SIZE / 2;

export const useStyles = createStyles(() => ({
  branches: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  row: {paddingBottom: 2},
  titleRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1, paddingVertical: spacing.sm},
  action: {marginLeft: -spacing.sm},
  details: {marginTop: -spacing.sm, pointerEvents: 'none'},
}));
