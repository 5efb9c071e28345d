import {View} from 'react-native';

import {Pill} from 'components/Pill';
import {
  type BetStanding,
  formatBetStatus,
  formatSpokenBetStatus,
  getBetTone,
} from 'features/match';

/** "A 2 UP" in the leader's colour: tinted while the bet is live, solid once closed. */
export function BetStatusPill({bet}: {bet: BetStanding}) {
  return (
    <View accessible role="img" aria-label={formatSpokenBetStatus(bet)}>
      <Pill label={formatBetStatus(bet)} tone={getBetTone(bet)} />
    </View>
  );
}
