import {memo} from 'react';
import {View} from 'react-native';

import {BetSections, type BetSectionsFrame} from 'components/BetSections';
import {BetTitle} from 'components/BetSections/BetTitle';
import {BetStatusPill} from 'components/BetStatusPill';
import {Text} from 'components/Text';
import type {Bet} from 'domain/nassau';
import {formatBetPayout, formatBetProgress, type Match} from 'features/match';
import {memoByValue} from 'utils/memoByValue';

import {useStyles} from './styles';

const BetRow = memoByValue(function BetRowView({
  bet,
  earlyEnd,
  payout,
}: {
  bet: Bet;
  earlyEnd: Match['earlyEnd'];
  payout: string | null;
}) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <BetTitle bet={bet} />
        <Text variant="caption" color="textSecondary">
          {formatBetProgress(bet, earlyEnd)}
          {payout && ' · '}
          {payout && (
            <Text
              variant="caption"
              color={bet.margin === 0 ? 'textSecondary' : 'gold'}>
              {payout}
            </Text>
          )}
        </Text>
      </View>
      <BetStatusPill bet={bet} />
    </View>
  );
});

type Props = BetSectionsFrame & {match: Match};

/** Every bet with its status and money. It scrolls and fills its parent. */
export const BetList = memo(function BetListView({match, ...frame}: Props) {
  return (
    <BetSections
      {...frame}
      bets={match.result.bets}
      renderBet={bet => (
        <BetRow
          bet={bet}
          earlyEnd={match.earlyEnd}
          payout={formatBetPayout(bet, match)}
        />
      )}
    />
  );
});
