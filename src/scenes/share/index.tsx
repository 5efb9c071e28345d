import type {SceneProps} from 'scenes/routes';

export function ShareScene(_props: SceneProps<'Share'>) {
  return null;
}
