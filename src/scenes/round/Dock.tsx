import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useBottomPadding} from 'components/Screen/useBottomPadding';

import {useStyles} from './styles';

/** The rounded panel pinned to the bottom of a tab, above the home bar. */
export function Dock({children}: {children: ReactNode}) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.dock, {paddingBottom}]}>{children}</View>;
}
