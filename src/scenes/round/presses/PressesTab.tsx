import Info from 'lucide-react-native/icons/info';
import {memo, useDeferredValue, useMemo, useState} from 'react';

import {Banner} from 'components/Banner';
import {type PressControls, PressTree} from 'components/PressTree';
import {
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

  const controls = useMemo((): PressControls | undefined => {
    if (round.role !== 'host' || match.isFinished) {
      return undefined;
    }
    const available = getAvailablePresses(round, match.result);
    const cancellable = getCancellablePresses(round, match.result);
    return {
      canPress: bet => available.has(bet.key),
      canCancel: bet => cancellable.has(bet.key),
      onPress: bet => setRequest({action: 'open', bet}),
      onCancel: bet => setRequest({action: 'cancel', bet}),
    };
  }, [round, match]);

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
  // This tab stays mounted behind the scorecard, and must not delay a score tap.
  return <Presses {...useDeferredValue(useLoadedRound())} />;
}
