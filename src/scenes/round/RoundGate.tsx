import FlagOff from 'lucide-react-native/icons/flag-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {useDataLayer} from 'data/DataContext';
import {useAppSelector} from 'data/redux/hooks';
import {loadRound, selectRoundAvailability} from 'data/redux/rounds';
import {RoundProvider} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {useReturnHome} from './useReturnHome';

function UnavailableRound({roundId}: {roundId: string}) {
  const returnHome = useReturnHome();
  const {store, reportError} = useDataLayer();
  const availability = useAppSelector(state =>
    selectRoundAvailability(state, roundId),
  );
  return (
    <Screen header={<Header title={translate('common.appName')} />}>
      {availability === 'loading' && <LoadingState />}
      {availability === 'loadFailed' && (
        <EmptyState
          icon={HardDrive}
          tone="neutral"
          title={translate('round.loadFailed.title')}
          message={translate('round.loadFailed.message')}>
          <Button
            label={translate('common.retry')}
            onPress={() =>
              store.dispatch(loadRound(roundId)).catch(reportError)
            }
          />
        </EmptyState>
      )}
      {availability === 'missing' && (
        <EmptyState
          icon={FlagOff}
          tone="neutral"
          title={translate('round.missing.title')}
          message={translate('round.missing.message')}>
          <Button
            label={translate('round.missing.action')}
            onPress={returnHome}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

type Props = {roundId: string; children: ReactNode};

/** Provides the round to `children`, or shows that it is loading, unreadable or gone. */
export function RoundGate({roundId, children}: Props) {
  return (
    <RoundProvider
      roundId={roundId}
      fallback={<UnavailableRound roundId={roundId} />}>
      {children}
    </RoundProvider>
  );
}
