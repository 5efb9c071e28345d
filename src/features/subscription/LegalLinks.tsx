import {View} from 'react-native';

import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {useServices} from 'services';

import {openLink} from './openLink';
import {useStyles} from './styles';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const styles = useStyles();
  const {serverUrl} = useServices();
  return (
    <View style={styles.legalLinks}>
      {PAGES.map(page => (
        <Touchable
          key={page}
          role="link"
          onPress={() => openLink(`${serverUrl}/${page}`)}
          style={styles.legalLink}>
          <Text variant="caption" color="textSecondary" style={styles.linkText}>
            {translate(`subscription.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
