import type {SceneProps} from 'scenes/routes';

export function EditRoundScene(_props: SceneProps<'EditRound'>) {
  return null;
}
