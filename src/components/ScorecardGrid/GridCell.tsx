import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

import {Touchable} from 'components/Touchable';

type Props = {
  /** Read by screen readers in place of the cell's figures. */
  label: string;
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A button when it has `onPress`, and otherwise one stop for a screen reader. */
export function GridCell({label, onPress, ...viewProps}: Props) {
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} {...viewProps} />
  ) : (
    <View accessible role="group" aria-label={label} {...viewProps} />
  );
}
