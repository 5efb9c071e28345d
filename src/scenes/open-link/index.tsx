import type {SceneProps} from 'scenes/routes';

export function OpenLinkScene(_props: SceneProps<'OpenLink'>) {
  return null;
}
