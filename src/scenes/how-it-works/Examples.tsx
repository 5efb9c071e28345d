import {Fragment} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {BetStatusPill} from 'components/BetStatusPill';
import {Divider} from 'components/Divider';
import {ListRow} from 'components/ListRow';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {
  formatBetHoles,
  formatBetKind,
  formatBetPayout,
  formatMoney,
  getPayments,
  type Match,
} from 'features/match';
import {translate} from 'i18n';

import {useStyles} from './styles';

const EXAMPLE_SCORES = [
  {team: 'A', gross: 4, strokeCount: 0},
  {team: 'B', gross: 5, strokeCount: 1},
] as const;

const EXAMPLE_STATUSES = [
  {key: 'up', status: 'live', margin: 2, holesRemaining: 5},
  {key: 'allSquare', status: 'live', margin: 0, holesRemaining: 5},
  {key: 'closed', status: 'closed', margin: -3, holesRemaining: 2},
  {key: 'pending', status: 'pending', margin: 0, holesRemaining: 9},
] as const;

export function BaseBetTiles({match}: {match: Match}) {
  const styles = useStyles();
  const {bets, stakeCents} = match.result;
  return (
    <View style={styles.row}>
      {bets
        .filter(bet => bet.kind === 'base')
        .map(bet => (
          <View key={bet.key} accessible style={styles.betTile}>
            <Text variant="overline" color="textSecondary">
              {translate(`match.shortSegments.${bet.segment}`)}
            </Text>
            <Text variant="title" color="gold">
              {formatMoney(stakeCents, match.currency)}
            </Text>
            <Text variant="micro" color="textSecondary" align="center">
              {formatBetHoles(bet)}
            </Text>
          </View>
        ))}
    </View>
  );
}

export function NetScoreExample() {
  const styles = useStyles();
  return EXAMPLE_SCORES.map(({team, gross, strokeCount}) => {
    const name = translate(`howItWorks.names.${team}`);
    return (
      <ListRow
        key={team}
        title={name}
        subtitle={translate(
          strokeCount ? 'howItWorks.holes.stroke' : 'howItWorks.holes.noStroke',
        )}
        leading={<Avatar name={name} team={team} />}>
        <View style={styles.score}>
          <Text variant="heading">{gross}</Text>
          {strokeCount > 0 && <View style={styles.strokeDot} />}
        </View>
        <Pill
          label={translate('howItWorks.holes.net', {net: gross - strokeCount})}
          tone={strokeCount ? 'gold' : 'neutral'}
        />
      </ListRow>
    );
  });
}

export function StatusLegend() {
  const styles = useStyles();
  return EXAMPLE_STATUSES.map(({key, ...standing}) => (
    <View key={key} style={styles.legendRow}>
      <View style={styles.legendPill}>
        <BetStatusPill bet={standing} />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {translate(`howItWorks.status.${key}`)}
      </Text>
    </View>
  ));
}

export function SettlementExample({match}: {match: Match}) {
  const styles = useStyles();
  return (
    <>
      {match.result.bets.map(bet => (
        <Fragment key={bet.key}>
          <Divider />
          <View accessible style={styles.legendRow}>
            <Text variant="label" style={styles.fill}>
              {bet.kind === 'base'
                ? translate(`match.segments.${bet.segment}`)
                : formatBetKind(bet)}
            </Text>
            <BetStatusPill bet={bet} />
            <Text
              variant="label"
              color="gold"
              align="right"
              style={styles.payout}>
              {formatBetPayout(bet, match)}
            </Text>
          </View>
        </Fragment>
      ))}
      {getPayments(match).map(({sentence}) => (
        <View key={sentence} style={styles.payment}>
          <Text variant="heading" color="gold" align="center">
            {sentence}
          </Text>
        </View>
      ))}
    </>
  );
}
