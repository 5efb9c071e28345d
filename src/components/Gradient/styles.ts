import {StyleSheet} from 'react-native';

import {createStyles} from 'theme';

export const useStyles = createStyles(() => ({
  fill: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
}));
