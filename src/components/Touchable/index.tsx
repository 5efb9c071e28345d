import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useStyles} from './styles';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A button that dims while it is pressed or disabled. */
export function Touchable({style, disabled, ...pressableProps}: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}
