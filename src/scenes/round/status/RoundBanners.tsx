import {StackActions, useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {memo, useState} from 'react';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  resumeRound,
  selectNotices,
  selectRound,
  selectSyncStatus,
  shareAsNewRound,
} from 'data/redux/rounds';
import type {RootState} from 'data/redux/store';
import {SyncBanner} from 'features/sync/SyncBanner';
import {translate} from 'i18n';

import {NoticeCard} from './NoticeCard';

/** Returns the oldest notice, unless it announces the duel of a round that is now over. */
function selectShownNotice(state: RootState, roundId: string) {
  const isFinished = selectRound(state, roundId)?.status === 'finished';
  return selectNotices(state, roundId).find(
    notice =>
      !(isFinished && notice.kind === 'duel' && notice.status === 'linked'),
  );
}

function PausedBanner({roundId}: {roundId: string}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);

  function shareAgain() {
    const newRoundId = dispatch(shareAsNewRound(roundId));
    navigation.dispatch(StackActions.popTo('Home'));
    navigation.navigate('Round', {roundId: newRoundId});
  }

  return (
    <>
      <Touchable hitSlop={5} onPress={() => setSheetOpen(true)}>
        <Banner
          icon={CloudOff}
          tone="accent"
          message={translate('round.paused.banner')}>
          <Text variant="label">{translate('round.paused.fix')}</Text>
        </Banner>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={translate('round.paused.title')}
        onClose={() => setSheetOpen(false)}
        footer={
          <>
            <Button
              label={translate('round.paused.shareAgain')}
              onPress={shareAgain}
            />
            <Button
              label={translate('common.retry')}
              variant="secondary"
              onPress={() => dispatch(resumeRound(roundId))}
            />
          </>
        }>
        <Text color="textSecondary">{translate('round.paused.message')}</Text>
      </Sheet>
    </>
  );
}

/** The state of the round's sync, and the oldest notice that is not yet dismissed. */
export const RoundBanners = memo(function RoundBannersView({
  roundId,
}: {
  roundId: string;
}) {
  const isPaused = useAppSelector(
    state => selectSyncStatus(state, roundId) === 'paused',
  );
  const notice = useAppSelector(state => selectShownNotice(state, roundId));
  return (
    <>
      <SyncBanner />
      {isPaused && <PausedBanner roundId={roundId} />}
      {notice && <NoticeCard key={notice.id} notice={notice} />}
    </>
  );
});
