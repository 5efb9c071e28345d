import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {Dock} from 'scenes/round/Dock';

import {useStyles} from './styles';

export function ActionDock({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Dock>
      <View style={styles.actions}>{children}</View>
    </Dock>
  );
}

type Props = {actions?: ReactNode; children: ReactNode};

/** Scrolling content above optional pinned actions. */
export function TabPage({actions, children}: Props) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <View style={styles.fill}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.page, !actions && {paddingBottom}]}>
        {children}
      </ScrollView>
      {actions ? <ActionDock>{actions}</ActionDock> : null}
    </View>
  );
}
