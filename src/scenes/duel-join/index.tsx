import type {SceneProps} from 'scenes/routes';

export function DuelJoinScene(_props: SceneProps<'DuelJoin'>) {
  return null;
}
