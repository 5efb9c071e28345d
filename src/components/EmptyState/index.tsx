import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconTile} from 'components/IconTile';
import {Text} from 'components/Text';
import type {Tone} from 'theme';

import {useStyles} from './styles';

type Props = {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  /** What the user can do next. */
  children?: ReactNode;
};

/** Fills its parent with an empty, refused or failed state. */
export function EmptyState({icon, title, message, tone, children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={68} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}
