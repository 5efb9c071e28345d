import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';

import {useStyles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An icon or avatar before the text. */
  leading?: ReactNode;
  /** A value, chevron or control after the text. */
  children?: ReactNode;
  /** Makes the whole row a button; `children` must then hold no control. */
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  children,
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}
