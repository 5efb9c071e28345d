import {StyleSheet} from 'react-native';

import {createStyles, palettes, radius} from 'theme';

export const useStyles = createStyles(() => ({
  frame: {overflow: 'hidden', backgroundColor: palettes.dark.background},
  video: {position: 'absolute', width: '100%', height: '100%'},
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  playBadge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palettes.dark.scrim,
  },
}));
