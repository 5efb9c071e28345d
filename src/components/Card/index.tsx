import {View, type ViewProps} from 'react-native';

import {Text} from 'components/Text';

import {useStyles} from './styles';

type Props = ViewProps & {
  /** A small upper-case heading at the top of the card. */
  title?: string;
  /** Draws a crimson border. */
  isHighlighted?: boolean;
};

export function Card({
  title,
  isHighlighted,
  style,
  children,
  ...viewProps
}: Props) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isHighlighted && styles.highlighted, style]}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color="textSecondary">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
