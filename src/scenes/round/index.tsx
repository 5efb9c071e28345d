import type {SceneProps} from 'scenes/routes';

export function RoundScene(_props: SceneProps<'Round'>) {
  return null;
}
