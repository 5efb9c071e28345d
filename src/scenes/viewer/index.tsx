import {RoundGate} from 'scenes/round/RoundGate';
import {RoundScreen} from 'scenes/round/RoundScreen';
import type {SceneProps} from 'scenes/routes';

/** The round's screen with only its five read-only tabs. */
export function ViewerScene({route: {params}}: SceneProps<'Viewer'>) {
  return (
    <RoundGate key={params.roundId} roundId={params.roundId}>
      <RoundScreen target={params} isViewerMode />
    </RoundGate>
  );
}
