import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {showToast} from 'components/Toast';
import {useAppSelector} from 'data/redux/hooks';
import {selectMatchResult, selectRound} from 'data/redux/rounds';
import type {RootState} from 'data/redux/store';
import {getCurrentHole} from 'features/match';
import {MAX_CAPTION_LENGTH, usePostMoment} from 'features/moments';
import {translate} from 'i18n';
import {useServices} from 'services';
import type {RecordedClip} from 'services/camera';
import type {TrimRange} from 'services/trimmer';
import {countCharacters} from 'utils/text';

function selectCurrentHole(state: RootState, roundId: string): number | null {
  const round = selectRound(state, roundId);
  const result = selectMatchResult(state, roundId);
  return round?.status === 'active' && result
    ? getCurrentHole(round.scores, result)
    : null;
}

export function useReviewViewModel(roundId: string, clip: RecordedClip) {
  const navigation = useNavigation();
  const {files, crashReporter} = useServices();
  const postMoment = usePostMoment();
  const [hole, setHole] = useState(
    useAppSelector(state => selectCurrentHole(state, roundId)),
  );
  const [caption, setCaption] = useState('');
  const [range, setRange] = useState<TrimRange>({
    startSeconds: 0,
    endSeconds: clip.durationSeconds,
  });
  const [status, setStatus] = useState<'editing' | 'posting' | 'posted'>(
    'editing',
  );
  /** What happens once the user agrees to discard the clip. */
  const [afterDiscard, setAfterDiscard] = useState<{run: () => void} | null>(
    null,
  );

  usePreventRemove(status !== 'posted', ({data}) => {
    if (status === 'editing') {
      setAfterDiscard({run: () => navigation.dispatch(data.action)});
    }
  });

  useEffect(() => {
    if (status === 'posted') {
      navigation.goBack();
    }
  }, [navigation, status]);

  async function postClip() {
    setStatus('posting');
    try {
      await postMoment({roundId, clip, range, hole, caption: caption.trim()});
      setStatus('posted');
    } catch (error) {
      crashReporter.recordError(error);
      showToast(translate('moments.review.saveFailed'), 'error');
      setStatus('editing');
    }
  }

  function discardClip() {
    setAfterDiscard(null);
    afterDiscard?.run();
    files.deleteTemporaryFile(clip.uri).catch(crashReporter.recordError);
  }

  return {
    hole,
    setHole,
    caption,
    setCaption,
    remainingCharacterCount:
      MAX_CAPTION_LENGTH - countCharacters(caption.trim()),
    range,
    setRange,
    isPosting: status !== 'editing',
    postClip,
    isConfirmingDiscard: afterDiscard !== null,
    requestDiscard: (run: () => void) => setAfterDiscard({run}),
    cancelDiscard: () => setAfterDiscard(null),
    discardClip,
  };
}
