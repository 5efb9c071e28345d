import FlagOff from 'lucide-react-native/icons/flag-off';
import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {useAppSelector} from 'data/redux/hooks';
import {selectRoundAvailability} from 'data/redux/rounds';
import {RoundProvider} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';

import {useReturnHome} from './useReturnHome';

function UnavailableRound({roundId}: {roundId: string}) {
  const returnHome = useReturnHome();
  const isLoading = useAppSelector(
    state => selectRoundAvailability(state, roundId) === 'loading',
  );
  return (
    <Screen header={<Header title={translate('common.appName')} />}>
      {isLoading ? (
        <LoadingState />
      ) : (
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

/** Provides the round to `children`, or shows that it is loading or gone. */
export function RoundGate({roundId, children}: Props) {
  return (
    <RoundProvider
      roundId={roundId}
      fallback={<UnavailableRound roundId={roundId} />}>
      {children}
    </RoundProvider>
  );
}
