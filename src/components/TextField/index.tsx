import {useState, type ReactNode, type Ref} from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {Text} from 'components/Text';
import {MAX_FONT_SCALE, useTheme} from 'theme';

import {useStyles} from './styles';

type Props = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Views inside the field, before and after the text. */
  prefix?: ReactNode;
  suffix?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  prefix,
  suffix,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const {name, colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  const message = error ?? hint;
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}>
        {prefix}
        <TextInput
          aria-label={label}
          keyboardAppearance={name === 'dark' ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentText}
          {...inputProps}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {suffix}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'accentText' : 'textSecondary'}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}
