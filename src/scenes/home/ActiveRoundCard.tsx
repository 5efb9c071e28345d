import {memo} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {HoleStrip} from 'components/HoleStrip';
import {LiveBadge} from 'components/LiveBadge';
import {Pill} from 'components/Pill';
import {Scoreboard} from 'components/Scoreboard';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/redux/hooks';
import {selectRound, useMatchResult} from 'data/redux/rounds';
import {isOnAir} from 'features/live/liveState';
import {formatTerms, toMatch} from 'features/match';
import {translate} from 'i18n';
import {formatDay} from 'utils/dates';

import {useStyles} from './styles';
import type {OpenRound} from './useHomeViewModel';

export const ActiveRoundCard = memo(function ActiveRoundCardView({
  roundId,
  onOpen,
}: {
  roundId: string;
  onOpen: OpenRound;
}) {
  const styles = useStyles();
  const round = useAppSelector(state => selectRound(state, roundId));
  const result = useMatchResult(roundId);
  if (!round || !result) {
    return null;
  }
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
        <Scoreboard match={toMatch(round, result)} />
        <HoleStrip holeResults={result.holeResults} />
      </Card>
    </Touchable>
  );
});
