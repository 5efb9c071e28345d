import type {SceneProps} from 'scenes/routes';

export function DuelsScene(_props: SceneProps<'Duels'>) {
  return null;
}
