import Gift from 'lucide-react-native/icons/gift';
import {View} from 'react-native';

import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

export function TrialBanner({trialDays}: {trialDays?: number | null}) {
  const styles = useStyles();
  if (!trialDays) {
    return null;
  }
  return (
    <View style={styles.trialBanner}>
      <Icon icon={Gift} color="gold" size={18} />
      <Text variant="label" color="gold">
        {translate('subscription.trialBanner', {count: trialDays})}
      </Text>
    </View>
  );
}
