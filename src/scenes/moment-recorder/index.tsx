import type {SceneProps} from 'scenes/routes';

export function MomentRecorderScene(_props: SceneProps<'MomentRecorder'>) {
  return null;
}
