import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {FormProvider} from 'react-hook-form';

import {DiscardGuard} from 'components/DiscardGuard';
import {LoadingState} from 'components/LoadingState';
import {useAppSelector} from 'data/redux/hooks';
import {selectRoundAvailability, useRound} from 'data/redux/rounds';
import {translate} from 'i18n';
import {MatchRulesStep} from 'scenes/match-rules';
import type {SceneProps} from 'scenes/routes';

import {DetailsStep} from './DetailsStep';
import {
  useNewRoundViewModel,
  type NewRoundOptions,
} from './useNewRoundViewModel';

const Steps = createNativeStackNavigator<{
  Details: undefined;
  MatchRules: undefined;
}>();

/** Both steps share one form, so going back and forth loses nothing. */
function NewRoundSteps(props: NewRoundOptions) {
  const {form, note, hasUnsavedInput, isStarting, startRound} =
    useNewRoundViewModel(props);
  return (
    <FormProvider {...form}>
      <Steps.Navigator screenOptions={{headerShown: false}}>
        <Steps.Screen name="Details">
          {({navigation}) => (
            <DetailsStep
              note={note}
              onNext={() => navigation.navigate('MatchRules')}
            />
          )}
        </Steps.Screen>
        <Steps.Screen name="MatchRules">
          {() => (
            <MatchRulesStep isStarting={isStarting} onStart={startRound} />
          )}
        </Steps.Screen>
      </Steps.Navigator>
      <DiscardGuard
        hasUnsavedInput={hasUnsavedInput}
        title={translate('setup.discard.title')}
      />
    </FormProvider>
  );
}

export function NewRoundScene({route}: SceneProps<'NewRound'>) {
  const {rematchRoundId, duel, returnTo} = route.params ?? {};
  const rematchRound = useRound(rematchRoundId);
  const isLoading = useAppSelector(
    state =>
      rematchRoundId !== undefined &&
      selectRoundAvailability(state, rematchRoundId) === 'loading',
  );
  return isLoading ? (
    <LoadingState />
  ) : (
    <NewRoundSteps
      rematchRound={rematchRound}
      duel={duel}
      returnTo={returnTo}
    />
  );
}
