import {View} from 'react-native';

import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {
  /** The larger size, for use over video. */
  isLarge?: boolean;
  /** Shown after the label, such as "04:12". */
  elapsedTime?: string;
};

export function LiveBadge({isLarge, elapsedTime}: Props) {
  const styles = useStyles();
  const label = translate('live.badge');
  return (
    <View style={[styles.badge, isLarge && styles.large]}>
      <View style={styles.dot} />
      <Text
        variant={isLarge ? 'label' : 'micro'}
        color="onFill"
        style={styles.label}>
        {elapsedTime ? `${label} ${elapsedTime}` : label}
      </Text>
    </View>
  );
}
