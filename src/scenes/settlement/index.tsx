import type {SceneProps} from 'scenes/routes';

export function SettlementScene(_props: SceneProps<'Settlement'>) {
  return null;
}
