import type {SceneProps} from 'scenes/routes';

export function PaywallScene(_props: SceneProps<'Paywall'>) {
  return null;
}
