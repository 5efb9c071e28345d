import {RoundGate} from 'scenes/round/RoundGate';
import type {SceneProps} from 'scenes/routes';

import {SettlementScreen} from './SettlementScreen';

export function SettlementScene({route: {params}}: SceneProps<'Settlement'>) {
  return (
    <RoundGate roundId={params.roundId}>
      <SettlementScreen />
    </RoundGate>
  );
}
