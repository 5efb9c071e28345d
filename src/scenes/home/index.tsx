import type {SceneProps} from 'scenes/routes';

export function HomeScene(_props: SceneProps<'Home'>) {
  return null;
}
