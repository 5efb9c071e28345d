import Flag from 'lucide-react-native/icons/flag';
import Send from 'lucide-react-native/icons/send';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Swords from 'lucide-react-native/icons/swords';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Glow} from 'components/Gradient';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

const STEPS = [
  {name: 'create', icon: SlidersHorizontal},
  {name: 'share', icon: Send},
  {name: 'play', icon: Flag},
] as const;

/** Explains the game to someone who has no duel. */
export function DuelIntro() {
  const styles = useStyles();
  return (
    <>
      <Card isHighlighted style={styles.hero}>
        <Glow />
        <IconTile icon={Swords} size={56} />
        <View style={styles.heroTexts}>
          <Text role="heading" variant="title" align="center">
            {translate('duels.intro.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {translate('duels.intro.message')}
          </Text>
        </View>
      </Card>
      <Card>
        {STEPS.map(({name, icon}) => (
          <ListRow
            key={name}
            title={translate(`duels.intro.steps.${name}.title`)}
            subtitle={translate(`duels.intro.steps.${name}.hint`)}
            leading={<IconTile icon={icon} tone="neutral" />}
          />
        ))}
      </Card>
    </>
  );
}
