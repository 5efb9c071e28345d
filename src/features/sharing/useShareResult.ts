import {useRef, useState} from 'react';
import type {View} from 'react-native';

import {showToast} from 'components/Toast';
import {formatSettlement, type Match} from 'features/match';
import {translate} from 'i18n';
import {useServices} from 'services';

const IMAGE_FILE_NAME = 'two-down-result';

/** Shares the `ResultImage` that `imageRef` is attached to. */
export function useShareResult(match: Match) {
  const {sharing} = useServices();
  const imageRef = useRef<View>(null);
  const [isSharing, setSharing] = useState(false);

  async function shareImage() {
    if (!imageRef.current) {
      return;
    }
    setSharing(true);
    try {
      await sharing.shareImage(imageRef.current, {
        title: formatSettlement(match),
        fileName: IMAGE_FILE_NAME,
      });
    } catch {
      showToast(translate('settlement.shareFailed'), 'error');
    } finally {
      setSharing(false);
    }
  }

  return {imageRef, isSharing, shareImage};
}
