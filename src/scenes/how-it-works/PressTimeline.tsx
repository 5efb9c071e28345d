import {View} from 'react-native';

import {BetStatusPill} from 'components/BetStatusPill';
import {Text} from 'components/Text';
import type {MatchResult} from 'domain/nassau';
import {formatBetKind, formatHolesWon} from 'features/match';
import {NINE_HOLE_COUNT} from 'features/setup/cardEntry';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** Who won each hole of the front nine, above a bar for the holes of each bet. */
export function PressTimeline({result}: {result: MatchResult}) {
  const styles = useStyles();
  const holeResults = result.holeResults.slice(0, NINE_HOLE_COUNT);
  return (
    <View style={styles.timeline}>
      <View
        accessible
        role="img"
        aria-label={translate('howItWorks.press.timelineLabel', {
          holesWon: formatHolesWon(holeResults),
        })}
        style={styles.timelineHoles}>
        {holeResults.map((outcome, index) => (
          <View key={index} style={styles.timelineHole}>
            <Text variant="micro" color="textSecondary" align="center">
              {index + 1}
            </Text>
            <View style={[styles.outcome, outcome && styles[outcome]]}>
              <Text variant="label" color="onFill">
                {outcome === 'halved' ? '½' : outcome}
              </Text>
            </View>
          </View>
        ))}
      </View>
      {result.bets
        .filter(bet => bet.segment === 'front')
        .map(bet => (
          <View
            key={bet.key}
            style={[
              styles.betBar,
              bet.kind === 'press' && styles.pressBar,
              {marginLeft: `${((bet.startHole - 1) / NINE_HOLE_COUNT) * 100}%`},
            ]}>
            <Text
              variant="label"
              color={bet.kind === 'press' ? 'gold' : 'text'}>
              {formatBetKind(bet)}
            </Text>
            <BetStatusPill bet={bet} />
          </View>
        ))}
    </View>
  );
}
