import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/redux/hooks';
import {updateRound, type Round} from 'data/redux/rounds';
import {evaluateRound, isScoreEntered} from 'domain/nassau';
import {toMatch} from 'features/match';
import {rememberSetup} from 'features/setup/rememberSetup';
import {
  toFormValues,
  useRoundForm,
  type RoundSetup,
} from 'features/setup/roundForm';
import {translate} from 'i18n';

function evaluateWithSetup(round: Round, setup: RoundSetup) {
  const {scores, manualPresses} = round;
  const result = evaluateRound({...setup, scores, manualPresses});
  return {
    ...toMatch(round, result),
    players: setup.players,
    currency: setup.currency,
  };
}

export function useEditRoundViewModel(round: Round) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [initialValues] = useState(() => toFormValues(round));
  const form = useRoundForm(initialValues);
  const [setupToReview, setSetupToReview] = useState<RoundSetup>();
  const [isSaved, setSaved] = useState(false);

  // Leaves in an effect, after the render that switches the discard guard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [navigation, isSaved]);

  function saveSetup(setup: RoundSetup) {
    const {format: _format, ...changes} = setup;
    dispatch(updateRound(round.id, changes));
    dispatch(rememberSetup(setup));
    showToast(translate('setup.edit.saved'));
    setSetupToReview(undefined);
    setSaved(true);
  }

  const submitForm = form.handleSubmit(setup => {
    Keyboard.dismiss();
    if (round.scores.some(isScoreEntered)) {
      setSetupToReview(setup);
    } else {
      saveSetup(setup);
    }
  });

  return {
    form,
    hasUnsavedInput: form.formState.isDirty && !isSaved,
    submitForm: () => submitForm(),
    review: setupToReview && {
      setup: setupToReview,
      before: evaluateWithSetup(round, round),
      after: evaluateWithSetup(round, setupToReview),
    },
    saveSetup,
    cancelReview: () => setSetupToReview(undefined),
  };
}
