import type {SceneProps} from 'scenes/routes';

export function GoLiveScene(_props: SceneProps<'GoLive'>) {
  return null;
}
