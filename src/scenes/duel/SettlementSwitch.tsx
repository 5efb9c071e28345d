import {SegmentedControl} from 'components/SegmentedControl';
import type {Round} from 'data/redux/rounds';
import {useDuelView} from 'features/duels';
import {formatNet, getSideNetCents} from 'features/match';
import {translate} from 'i18n';

type SettlementView = 'round' | 'duel';

type Props = {
  round: Round;
  value: SettlementView;
  onChange: (value: SettlementView) => void;
};

/** Switches Settlement between the round's result and the duel's, and sums up the duel. */
export function SettlementSwitch({round, value, onChange}: Props) {
  const view = useDuelView(round);
  const duelStatus = view?.match?.isFinished
    ? formatNet(getSideNetCents(view.match, view.ownSide), view.duel.currency)
    : view && translate(`duels.phases.${view.phase}`);
  const duelLabel = [translate('duels.switch.duel'), duelStatus]
    .filter(Boolean)
    .join(' · ');
  return (
    <SegmentedControl
      label={translate('duels.switch.label')}
      options={[
        {value: 'round', label: translate('duels.switch.round')},
        {value: 'duel', label: duelLabel},
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
