import type {ComponentProps} from 'react';

import {IconButton} from 'components/IconButton';

import {useStyles} from './styles';

type Props = Omit<ComponentProps<typeof IconButton>, 'variant' | 'color'>;

/** A round icon button that stays legible over video. */
export function OverlayButton({style, ...buttonProps}: Props) {
  const styles = useStyles();
  return (
    <IconButton
      {...buttonProps}
      color="onFill"
      style={[styles.button, style]}
    />
  );
}
