import type {SceneProps} from 'scenes/routes';

export function HowItWorksScene(_props: SceneProps<'HowItWorks'>) {
  return null;
}
