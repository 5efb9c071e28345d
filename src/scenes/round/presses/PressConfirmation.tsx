import {useEffect} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {
  type Bet,
  getAvailablePresses,
  getCancellablePresses,
} from 'domain/nassau';
import {formatBetHoles, formatBetName, formatMoney} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {usePressActions} from './usePressActions';

export type PressRequest = {action: 'open' | 'cancel'; bet: Bet};

type Props = PressRequest & {onClose: () => void};

/** Asks before a press opens or is cancelled. It closes if a new score rules that out. */
export function PressConfirmation({action, bet, onClose}: Props) {
  const {round, match} = useLoadedRound();
  const actions = usePressActions(round.id);
  const newPress =
    action === 'open' && getAvailablePresses(round, match.result).get(bet.key);
  const storedPresses =
    action === 'cancel' &&
    getCancellablePresses(round, match.result).get(bet.key);
  const isPossible = Boolean(newPress || storedPresses);

  useEffect(() => {
    if (!isPossible) {
      onClose();
    }
  }, [isPossible, onClose]);

  if (newPress) {
    return (
      <ConfirmSheet
        isOpen
        title={translate('round.presses.confirmTitle')}
        message={translate('round.presses.confirmMessage', {
          segment: translate(`match.segments.${bet.segment}`),
          holes: formatBetHoles({...bet, startHole: newPress.startHole}),
          stake: formatMoney(round.stakeCents, round.currency),
          hole: newPress.startHole,
        })}
        confirmLabel={translate('round.presses.confirm')}
        onConfirm={() => {
          onClose();
          actions.open(newPress);
        }}
        onCancel={onClose}
      />
    );
  }
  return storedPresses ? (
    <ConfirmSheet
      isOpen
      title={translate('round.presses.cancelTitle')}
      message={translate('round.presses.cancelMessage', {
        bet: formatBetName(bet),
      })}
      confirmLabel={translate('round.presses.cancel')}
      cancelLabel={translate('round.presses.keep')}
      onConfirm={() => {
        onClose();
        actions.cancel(storedPresses);
      }}
      onCancel={onClose}
    />
  ) : null;
}
