import {ActivityIndicator, View} from 'react-native';

import {Text} from 'components/Text';
import {translate} from 'i18n';
import {useTheme} from 'theme';

import {useStyles} from './styles';

export function LoadingState({message}: {message?: string}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message ?? translate('common.loading')}
        size="large"
        color={colors.gold}
      />
      {message !== undefined && (
        <Text variant="caption" color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </View>
  );
}
