import Info from 'lucide-react-native/icons/info';
import {memo, useCallback, useDeferredValue, useMemo, useState} from 'react';

import {Banner} from 'components/Banner';
import {type PressControls, PressTree} from 'components/PressTree';
import {
  type Bet,
  getAvailablePresses,
  getCancellablePresses,
  type PressRules,
} from 'domain/nassau';
import {type LoadedRound, useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {PressConfirmation, type PressRequest} from './PressConfirmation';

function describeRules(rules: PressRules): string {
  const {autoPressMode, pressTrigger, autoPressTotal} = rules;
  const mode = translate(`round.presses.modes.${autoPressMode}`, {
    trigger: pressTrigger,
  });
  return autoPressMode === 'off' || autoPressTotal
    ? mode
    : `${mode} ${translate('round.presses.ninesOnly')}`;
}

const Presses = memo(function PressesView({round, match}: LoadedRound) {
  const [request, setRequest] = useState<PressRequest | null>(null);
  const onPress = useCallback(
    (bet: Bet) => setRequest({action: 'open', bet}),
    [],
  );
  const onCancel = useCallback(
    (bet: Bet) => setRequest({action: 'cancel', bet}),
    [],
  );

  const controls = useMemo((): PressControls | undefined => {
    if (round.role !== 'host' || match.isFinished) {
      return undefined;
    }
    const available = getAvailablePresses(round, match.result);
    const cancellable = getCancellablePresses(round, match.result);
    return {
      canPress: bet => available.has(bet.key),
      canCancel: bet => cancellable.has(bet.key),
      onPress,
      onCancel,
    };
  }, [round, match, onPress, onCancel]);

  return (
    <>
      <PressTree
        match={match}
        controls={controls}
        footer={
          <Banner icon={Info} tone="neutral" message={describeRules(round)} />
        }
      />
      {request && (
        <PressConfirmation {...request} onClose={() => setRequest(null)} />
      )}
    </>
  );
});

export function PressesTab() {
  // This tab stays mounted behind the scorecard, and must not delay the next hole.
  return <Presses {...useDeferredValue(useLoadedRound())} />;
}
