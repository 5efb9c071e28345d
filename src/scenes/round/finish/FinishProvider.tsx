import {StackActions, useNavigation} from '@react-navigation/native';
import {createContext, useContext, useState, type ReactNode} from 'react';

import {useAppDispatch} from 'data/redux/hooks';
import {finishRound} from 'data/redux/rounds';
import type {EarlyEnd} from 'domain/nassau';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {useStableCallback} from 'utils/useStableCallback';

import {EndEarlySheet} from './EndEarlySheet';
import {UnscoredSheet} from './UnscoredSheet';

const FinishContext = createContext<(() => void) | null>(null);

/** Owns Finish Round, which the entry panel, Payout and the menu all offer. */
export function FinishProvider({children}: {children: ReactNode}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {round, match} = useLoadedRound();
  const [step, setStep] = useState<'unscored' | 'endEarly' | null>(null);
  const roundId = round.id;
  const isComplete = match.result.holeResults.every(Boolean);

  function finish(earlyEnd: EarlyEnd | null) {
    setStep(null);
    // Another phone can score the last hole while End early is open.
    dispatch(finishRound(roundId, isComplete ? null : earlyEnd));
    navigation.navigate('Settlement', {roundId});
  }

  function showHole(hole: number) {
    setStep(null);
    navigation.dispatch(StackActions.popTo('Round', {roundId, hole}));
  }

  const requestFinish = useStableCallback(() =>
    isComplete ? finish(null) : setStep('unscored'),
  );

  return (
    <FinishContext value={requestFinish}>
      {children}
      {step === 'unscored' && (
        <UnscoredSheet
          match={match}
          onShowHole={showHole}
          onEndEarly={() => setStep('endEarly')}
          onClose={() => setStep(null)}
        />
      )}
      {step === 'endEarly' && (
        <EndEarlySheet onConfirm={finish} onClose={() => setStep(null)} />
      )}
    </FinishContext>
  );
}

/** Returns the Finish Round action: it settles, or says which holes are unscored. */
export function useFinishRound(): () => void {
  const requestFinish = useContext(FinishContext);
  if (!requestFinish) {
    throw new Error('useFinishRound was called outside a FinishProvider');
  }
  return requestFinish;
}
