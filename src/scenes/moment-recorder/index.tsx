import {useState} from 'react';

import type {SceneProps} from 'scenes/routes';
import type {RecordedClip} from 'services/camera';
import {ThemeProvider} from 'theme';

import {CameraStep} from './CameraStep';
import {ReviewStep} from './ReviewStep';

export function MomentRecorderScene({
  navigation,
  route,
}: SceneProps<'MomentRecorder'>) {
  const [clip, setClip] = useState<RecordedClip | null>(null);

  if (clip) {
    return (
      <ReviewStep
        roundId={route.params.roundId}
        clip={clip}
        onRetake={() => setClip(null)}
      />
    );
  }
  return (
    <ThemeProvider name="dark">
      <CameraStep onRecorded={setClip} onClose={() => navigation.goBack()} />
    </ThemeProvider>
  );
}
