import Zap from 'lucide-react-native/icons/zap';

import {BetStatusPill} from 'components/BetStatusPill';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {getAvailablePresses} from 'domain/nassau';
import {formatBetHoles, formatMoney} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {usePressActions} from './usePressActions';

const MAX_LISTED_BET_COUNT = 8;

/** Lists the bets that the host may press now. One tap opens the press. */
export function PressChooser({onClose}: {onClose: () => void}) {
  const {round, match} = useLoadedRound();
  const actions = usePressActions(round.id);
  const pressesByBetKey = getAvailablePresses(round, match.result);
  const choices = match.result.bets
    .flatMap(bet => {
      const press = pressesByBetKey.get(bet.key);
      return press ? [{bet, press}] : [];
    })
    .sort((a, b) => a.bet.depth - b.bet.depth);
  const hiddenCount = choices.length - MAX_LISTED_BET_COUNT;
  return (
    <Sheet
      isOpen
      title={translate('round.presses.chooseTitle')}
      subtitle={translate('round.presses.chooseSubtitle', {
        stake: formatMoney(round.stakeCents, round.currency),
      })}
      onClose={onClose}>
      {choices.slice(0, MAX_LISTED_BET_COUNT).map(({bet, press}) => (
        <ListRow
          key={bet.key}
          title={translate(`round.presses.parents.${bet.kind}`, {
            segment: translate(`match.segments.${bet.segment}`),
            hole: bet.startHole,
          })}
          subtitle={translate('round.presses.newBet', {
            holes: formatBetHoles({...bet, startHole: press.startHole}),
          })}
          leading={<IconTile icon={Zap} />}
          onPress={() => {
            onClose();
            actions.open(press);
          }}>
          <BetStatusPill bet={bet} />
        </ListRow>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {translate('round.presses.moreOnTab', {count: hiddenCount})}
        </Text>
      )}
    </Sheet>
  );
}
