import Handshake from 'lucide-react-native/icons/handshake';
import Trophy from 'lucide-react-native/icons/trophy';
import {View} from 'react-native';
import Animated, {FadeInDown, ZoomIn} from 'react-native-reanimated';

import {Card} from 'components/Card';
import {Glow} from 'components/Gradient';
import {HoleStrip} from 'components/HoleStrip';
import {Icon} from 'components/Icon';
import {SegmentStatuses} from 'components/SegmentStatuses';
import {Text} from 'components/Text';
import {formatBetCount, getSettlementSummary, type Match} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

// The longest amount, in characters, that fits at the hero size.
const MAX_HERO_LENGTH = 6;

type Props = {
  match: Match;
  /** Where and when, such as "Cedar Ridge · Jan 10". The bet count follows it. */
  caption: string;
};

/** Who won, how much, and how the holes and the three base bets went. */
export function SettlementCard({match, caption}: Props) {
  const styles = useStyles();
  const {bets, holeResults} = match.result;
  const {winner, headline, amount, hasSeveralWinners, earlyEndNote} =
    getSettlementSummary(match);
  const isHeroSize = amount !== null && amount.length <= MAX_HERO_LENGTH;
  return (
    <Card isHighlighted style={styles.card}>
      <Glow />
      <View style={styles.summary}>
        <Animated.View entering={ZoomIn.duration(320)}>
          <Icon icon={winner ? Trophy : Handshake} size={32} color="gold" />
        </Animated.View>
        <Text
          role="heading"
          variant="title"
          align="center"
          style={styles.headline}>
          {headline}
        </Text>
        <Animated.View entering={FadeInDown.duration(360).delay(120)}>
          <Text
            variant={isHeroSize ? 'hero' : 'display'}
            color="gold"
            align="center">
            {amount ?? translate('match.settlement.nobodyPays')}
            {hasSeveralWinners && (
              <Text variant="heading" color="gold">
                {` ${translate('match.settlement.each')}`}
              </Text>
            )}
          </Text>
        </Animated.View>
        <Text variant="caption" color="textSecondary" align="center">
          {`${caption} · ${formatBetCount(bets.length)}`}
        </Text>
        {earlyEndNote && (
          <Text variant="caption" color="gold" align="center">
            {earlyEndNote}
          </Text>
        )}
      </View>
      <HoleStrip holeResults={holeResults} />
      <SegmentStatuses bets={bets} isStacked />
    </Card>
  );
}
