import {RoundProvider} from 'features/scoring/RoundProvider';

import {EntryPanel} from './entry/EntryPanel';
import {useScoreEntry} from './entry/useScoreEntry';

function StandaloneEntryPanel() {
  return <EntryPanel entry={useScoreEntry()} />;
}

/** Score entry for use outside the Round scene, such as in a sheet over the camera. */
export function ScoreEntryPanel({roundId}: {roundId: string}) {
  return (
    <RoundProvider roundId={roundId}>
      <StandaloneEntryPanel />
    </RoundProvider>
  );
}
