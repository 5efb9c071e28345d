import type {LucideIcon} from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Hand from 'lucide-react-native/icons/hand';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import Zap from 'lucide-react-native/icons/zap';
import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {Glow} from 'components/Gradient';
import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {getLocaleCurrency} from 'features/setup/currencies';
import {translate} from 'i18n';

import {createExampleMatch} from './exampleMatch';
import {
  BaseBetTiles,
  NetScoreExample,
  SettlementExample,
  StatusLegend,
} from './Examples';
import {PressTimeline} from './PressTimeline';
import {useStyles} from './styles';

const MODES = [
  {mode: 'off', icon: Hand},
  {mode: 'standard', icon: Zap},
  {mode: 'degenerate', icon: Flame},
] as const;

type TopicProps = {
  icon: LucideIcon;
  title: string;
  body?: string;
  /** What the example shows. */
  caption?: string;
  children: ReactNode;
};

function Topic({icon, title, body, caption, children}: TopicProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.legendRow}>
        <IconTile icon={icon} size={36} />
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
      </View>
      {body !== undefined && <Text color="textSecondary">{body}</Text>}
      {children}
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </Card>
  );
}

export function HowItWorksScene() {
  const styles = useStyles();
  const match = useMemo(() => createExampleMatch(getLocaleCurrency()), []);
  return (
    <Screen header={<Header title={translate('howItWorks.title')} />}>
      <Card isHighlighted style={styles.hero}>
        <Glow />
        <Text role="heading" variant="display">
          {translate('howItWorks.headline')}
        </Text>
        <Text color="textSecondary">{translate('howItWorks.intro')}</Text>
        <BaseBetTiles match={match} />
      </Card>
      <Topic
        icon={Flag}
        title={translate('howItWorks.holes.title')}
        body={translate('howItWorks.holes.body')}
        caption={translate('howItWorks.holes.result')}>
        <NetScoreExample />
      </Topic>
      <Topic icon={Tv} title={translate('howItWorks.status.title')}>
        <StatusLegend />
      </Topic>
      <Topic
        icon={Zap}
        title={translate('howItWorks.press.title')}
        body={translate('howItWorks.press.body')}
        caption={translate('howItWorks.press.result')}>
        <PressTimeline result={match.result} />
      </Topic>
      <Topic
        icon={SlidersHorizontal}
        title={translate('howItWorks.modes.title')}>
        {MODES.map(({mode, icon}) => (
          <ListRow
            key={mode}
            title={translate(`setup.rules.modes.${mode}`)}
            subtitle={translate(`howItWorks.modes.${mode}`)}
            leading={
              <View style={styles.modeIcon}>
                <Icon icon={icon} color="textSecondary" />
              </View>
            }
          />
        ))}
      </Topic>
      <Topic
        icon={Trophy}
        title={translate('howItWorks.settle.title')}
        body={translate('howItWorks.settle.body')}>
        <SettlementExample match={match} />
      </Topic>
    </Screen>
  );
}
