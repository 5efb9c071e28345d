import type {SceneProps} from 'scenes/routes';

export function DuelCreateScene(_props: SceneProps<'DuelCreate'>) {
  return null;
}
