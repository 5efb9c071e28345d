import type {SceneProps} from 'scenes/routes';

export function ViewerScene(_props: SceneProps<'Viewer'>) {
  return null;
}
