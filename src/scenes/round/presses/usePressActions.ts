import {trigger as triggerHaptic} from 'react-native-haptic-feedback';

import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {addPress, cancelPress} from 'data/redux/rounds';
import type {ManualPress} from 'domain/nassau';
import {translate} from 'i18n';

export function usePressActions(roundId: string) {
  const dispatch = useAppDispatch();
  return {
    open(press: ManualPress) {
      dispatch(addPress(roundId, press));
      triggerHaptic('notificationWarning');
      showToast(translate('round.presses.opened', {hole: press.startHole}));
    },
    /** Several stored presses can be one bet; see `getCancellablePresses`. */
    cancel(presses: readonly ManualPress[]) {
      presses.forEach(press => dispatch(cancelPress(roundId, press)));
      showToast(translate('round.presses.cancelled'));
    },
  };
}
