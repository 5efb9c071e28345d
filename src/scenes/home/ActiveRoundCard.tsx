import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {HoleStrip} from 'components/HoleStrip';
import {LiveBadge} from 'components/LiveBadge';
import {Pill} from 'components/Pill';
import {Scoreboard} from 'components/Scoreboard';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/redux/hooks';
import {selectRound, type Round} from 'data/redux/rounds';
import {isOnAir} from 'features/live/liveState';
import {formatTerms, type Match} from 'features/match';
import {selectMatch} from 'features/scoring/selectMatch';
import {translate} from 'i18n';
import {formatDay} from 'utils/dates';

import {useStyles} from './styles';
import type {OpenRound} from './useHomeViewModel';

type ContentProps = {round: Round; match: Match; onOpen: OpenRound};

const CardContent = memo(function CardContentView({
  round,
  match,
  onOpen,
}: ContentProps) {
  const styles = useStyles();
  const isPlaying = round.role !== 'viewer';
  return (
    <Touchable onPress={() => onOpen(round)} style={styles.activeRound}>
      <Card isHighlighted={isPlaying}>
        <View style={styles.titleRow}>
          <View style={styles.fill}>
            <Text variant="heading" numberOfLines={1}>
              {round.courseName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${formatDay(round.createdAt)} · ${formatTerms(round)}`}
            </Text>
          </View>
          {isOnAir(round.live) ? (
            <LiveBadge isLarge />
          ) : (
            <Pill
              label={translate(`home.roles.${round.role}`)}
              tone={isPlaying ? 'accent' : 'neutral'}
            />
          )}
        </View>
        <Scoreboard match={match} />
        <HoleStrip holeResults={match.result.holeResults} />
      </Card>
    </Touchable>
  );
});

type Props = {roundId: string; onOpen: OpenRound};

/** Home stays mounted under a round, so this card updates after a score tap has painted. */
export function ActiveRoundCard({roundId, onOpen}: Props) {
  const round = useDeferredValue(
    useAppSelector(state => selectRound(state, roundId)),
  );
  const match = useDeferredValue(
    useAppSelector(state => selectMatch(state, roundId)),
  );
  return round && match ? (
    <CardContent round={round} match={match} onOpen={onOpen} />
  ) : null;
}
