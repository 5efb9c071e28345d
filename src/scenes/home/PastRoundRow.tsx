import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {View} from 'react-native';

import {Divider} from 'components/Divider';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {RoundSummary} from 'data/redux/rounds';
import {formatNet, getSideNames} from 'features/match';
import {translate} from 'i18n';
import {formatDay} from 'utils/dates';

import {useStyles} from './styles';
import type {OpenRound} from './useHomeViewModel';

type Props = {
  round: RoundSummary;
  isFirst: boolean;
  isLast: boolean;
  onOpen: OpenRound;
};

function formatDetails({createdAt, format, role, status}: RoundSummary) {
  const isWatched = role === 'viewer' && status === 'finished';
  return [
    formatDay(createdAt),
    translate(`match.formats.${format}`),
    translate(isWatched ? 'home.watched' : `home.statuses.${status}`),
  ].join(' · ');
}

function RoundResult({players, currency}: RoundSummary) {
  const styles = useStyles();
  const winner = players.find(player => player.netCents > 0);
  if (!winner) {
    return (
      <Text variant="label" color="textSecondary">
        {translate('match.settlement.allSquare')}
      </Text>
    );
  }
  return (
    <View style={styles.result}>
      <Text variant="strong" color="gold">
        {formatNet(winner.netCents, currency)}
      </Text>
      <Text
        variant="caption"
        color="gold"
        numberOfLines={1}
        style={styles.winnerNames}>
        {getSideNames(players, winner.team).join(' · ')}
      </Text>
    </View>
  );
}

/** One row of the past rounds. The rows are separate list items that together draw one card. */
export const PastRoundRow = memo(function PastRoundRowView({
  round,
  isFirst,
  isLast,
  onOpen,
}: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.pastRound,
        isFirst && styles.firstPastRound,
        isLast && styles.lastPastRound,
      ]}>
      {!isFirst && <Divider />}
      <Touchable
        onPress={() => onOpen(round)}
        style={[styles.titleRow, styles.pastRoundContent]}>
        <View style={styles.fill}>
          <Text variant="strong" numberOfLines={1}>
            {round.courseName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDetails(round)}
          </Text>
        </View>
        {round.status === 'finished' && <RoundResult {...round} />}
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
    </View>
  );
});
