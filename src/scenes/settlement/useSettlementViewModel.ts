import {StackActions, useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import type {View} from 'react-native';

import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {reopenRound, useRoundSync} from 'data/redux/rounds';
import {formatSettlement} from 'features/match';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import {useServices} from 'services';

const IMAGE_FILE_NAME = 'two-down-result';

export function useSettlementViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {sharing} = useServices();
  const {round, match} = useLoadedRound();
  const imageView = useRef<View>(null);
  const [isSharing, setSharing] = useState(false);
  const roundId = round.id;
  useRoundSync(roundId);

  async function shareImage() {
    if (!imageView.current) {
      return;
    }
    setSharing(true);
    try {
      await sharing.shareImage(imageView.current, {
        title: formatSettlement(match),
        fileName: IMAGE_FILE_NAME,
      });
    } catch {
      showToast(translate('settlement.shareFailed'), 'error');
    } finally {
      setSharing(false);
    }
  }

  /** Pops back to the round, or replaces this scene when it was opened from Home. */
  function showRound(hole?: number) {
    const name = round.role === 'viewer' ? 'Viewer' : 'Round';
    navigation.dispatch(StackActions.popTo(name, {roundId, hole}));
  }

  return {
    round,
    match,
    imageView,
    isSharing,
    shareImage,
    showRound,
    reopenHole(hole: number) {
      dispatch(reopenRound(roundId));
      showRound(hole);
    },
    startRematch: () =>
      navigation.navigate('NewRound', {rematchRoundId: roundId}),
  };
}
