import {StyleSheet} from 'react-native';

import {createStyles, fonts, radius, spacing} from 'theme';

const LABEL_WIDTH = 58;
const TOTAL_WIDTH = 40;
const MARK_SIZE = 23;

export const useStyles = createStyles(({colors}) => ({
  grid: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  highlightTrack: {
    ...StyleSheet.absoluteFill,
    left: LABEL_WIDTH,
    right: TOTAL_WIDTH,
  },
  highlight: {height: '100%', backgroundColor: colors.goldTint},

  labelColumn: {width: LABEL_WIDTH},
  totalColumn: {width: TOTAL_WIDTH},

  headerRow: {flexDirection: 'row'},
  headerColumn: {flex: 1},
  headerTitle: {
    height: 29,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
  compactHeaderTitle: {height: 24},
  headerLine: {paddingVertical: 2},
  leading: {justifyContent: 'flex-start', paddingLeft: spacing.sm},
  endTitle: {fontSize: 12, lineHeight: 16},

  row: {
    minHeight: 40,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  compactRow: {minHeight: 34},
  spaciousRow: {minHeight: 51},
  matchRow: {minHeight: 29},
  compactMatchRow: {minHeight: 22},
  label: {justifyContent: 'center', paddingLeft: spacing.sm},
  name: {fontSize: 13, lineHeight: 18},
  total: {alignItems: 'center', justifyContent: 'center'},
  nineTotal: {fontFamily: fonts.black, fontSize: 15, lineHeight: 17},
  roundTotal: {lineHeight: 12},

  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  winnerA: {backgroundColor: colors.sideATint},
  winnerB: {backgroundColor: colors.sideBTint},
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1,
  },
  innerMark: {width: MARK_SIZE - 4, height: MARK_SIZE - 4},
  circle: {borderColor: colors.gold, borderRadius: radius.pill},
  square: {borderColor: colors.neutralFill, borderRadius: 4},
  gross: {fontFamily: fonts.black, fontSize: 15},
  smallGross: {fontFamily: fonts.black, fontSize: 13},
  dots: {position: 'absolute', top: 2, right: 2, flexDirection: 'row', gap: 1},
  dot: {
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
  net: {position: 'absolute', right: 0, bottom: 0, fontSize: 9, lineHeight: 9},
}));
