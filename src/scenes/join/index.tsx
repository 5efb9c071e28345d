import type {SceneProps} from 'scenes/routes';

export function JoinScene(_props: SceneProps<'Join'>) {
  return null;
}
