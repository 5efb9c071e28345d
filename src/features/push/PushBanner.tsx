import {useNavigation} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {spacing} from 'theme';

import {useStyles} from './styles';
import {usePushMessage} from './usePushMessage';

/** Shows a push message over the current screen. A tap opens the round that it names. */
export function PushBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const {message, dismissMessage} = usePushMessage();

  if (!message) {
    return null;
  }

  const openMessage = () => {
    dismissMessage();
    if (message.roundCode) {
      navigation.navigate('OpenLink', {code: message.roundCode});
    }
  };

  return (
    <Animated.View
      role="status"
      entering={FadeInUp.duration(180)}
      style={[styles.banner, {top: insets.top + spacing.sm}]}>
      <Touchable onPress={openMessage} style={styles.content}>
        <Logo />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {message.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {message.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        color="textSecondary"
        label={translate('common.close')}
        onPress={dismissMessage}
      />
    </Animated.View>
  );
}
