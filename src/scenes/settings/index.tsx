import type {SceneProps} from 'scenes/routes';

export function SettingsScene(_props: SceneProps<'Settings'>) {
  return null;
}
