import {View} from 'react-native';

import {Pill} from 'components/Pill';
import {
  type BetStanding,
  formatBetStatus,
  formatSpokenBetStatus,
  getBetTone,
} from 'features/match';
import {memoByValue} from 'utils/memoByValue';

/** "A 2 UP" in the leader's colour: tinted while the bet is live, solid once closed. */
export const BetStatusPill = memoByValue(function BetStatusPillView({
  bet,
}: {
  bet: BetStanding;
}) {
  return (
    <View accessible role="group" aria-label={formatSpokenBetStatus(bet)}>
      <Pill label={formatBetStatus(bet)} tone={getBetTone(bet)} />
    </View>
  );
});
