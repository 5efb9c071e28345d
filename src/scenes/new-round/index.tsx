import type {SceneProps} from 'scenes/routes';

export function NewRoundScene(_props: SceneProps<'NewRound'>) {
  return null;
}
