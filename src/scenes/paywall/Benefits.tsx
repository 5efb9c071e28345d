import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Eye from 'lucide-react-native/icons/eye';
import Radio from 'lucide-react-native/icons/radio';
import {useWindowDimensions, View} from 'react-native';

import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

const BENEFITS = [
  {key: 'stream', icon: Radio},
  {key: 'moments', icon: Clapperboard},
  {key: 'viewers', icon: Eye},
] as const;

/** Below this window height, the full-size layout would hide benefits behind the plans. */
const MIN_FULL_SIZE_HEIGHT = 740;

export function Benefits() {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
  const headline = translate('subscription.headline');
  return (
    <View style={[styles.benefits, !isCompact && styles.benefitsFullSize]}>
      <View style={styles.headings}>
        <Text variant="overline" color="gold">
          {translate('subscription.name')}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {isCompact ? headline.replace('\n', ' ') : headline}
        </Text>
      </View>
      <View style={isCompact ? styles.benefitList : styles.benefitListFullSize}>
        {BENEFITS.map(({key, icon}) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} size={isCompact ? 36 : 48} />}
            title={translate(`subscription.benefits.${key}.title`)}
            subtitle={translate(`subscription.benefits.${key}.detail`)}
          />
        ))}
      </View>
    </View>
  );
}
