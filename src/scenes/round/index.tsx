import type {SceneProps} from 'scenes/routes';

import {RoundGate} from './RoundGate';
import {RoundScreen} from './RoundScreen';

export function RoundScene({route: {params}}: SceneProps<'Round'>) {
  return (
    <RoundGate key={params.roundId} roundId={params.roundId}>
      <RoundScreen target={params} />
    </RoundGate>
  );
}
