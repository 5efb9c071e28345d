import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectDisplayName} from 'data/redux/preferencesSlice';
import {createRound, type Round} from 'data/redux/rounds';
import {toCardText} from 'features/setup/card';
import {isSameName} from 'features/setup/fieldSchemas';
import {getPlayerCount} from 'features/setup/playerSlots';
import {rememberSetup} from 'features/setup/rememberSetup';
import {
  createDefaultValues,
  createRematchValues,
  useRoundForm,
  type RoundFormValues,
} from 'features/setup/roundForm';
import {translate} from 'i18n';
import type {DuelCourse} from 'scenes/routes';

export type NewRoundOptions = {
  rematchRound?: Round;
  duel?: DuelCourse;
  returnTo?: 'DuelCreate';
};

function getStartingPoint(
  rematchRound?: Round,
  duel?: DuelCourse,
): {values: RoundFormValues; note?: string} {
  if (rematchRound) {
    return {
      values: createRematchValues(rematchRound),
      note: translate('setup.rematchNote'),
    };
  }
  if (duel) {
    const isPair = duel.playerCount === getPlayerCount('singles');
    return {
      values: {
        ...createDefaultValues(),
        courseName: duel.courseName,
        card: toCardText(duel.holes),
        startingHole: duel.startingHole,
        format: isPair ? 'singles' : 'fourball',
      },
      note: translate('setup.duelNote'),
    };
  }
  return {values: createDefaultValues()};
}

export function useNewRoundViewModel({
  rematchRound,
  duel,
  returnTo,
}: NewRoundOptions) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const displayName = useAppSelector(selectDisplayName);
  const [{values, note}] = useState(() => getStartingPoint(rematchRound, duel));
  const form = useRoundForm(values);
  const {isDirty, isSubmitting} = form.formState;
  const [roundId, setRoundId] = useState<string>();

  // Leaves in an effect, after the render that switches the discard guard off.
  useEffect(() => {
    if (!roundId) {
      return;
    }
    if (duel) {
      navigation.dispatch(
        StackActions.popTo('DuelJoin', {code: duel.code, roundId}),
      );
    } else if (returnTo) {
      navigation.dispatch(StackActions.popTo(returnTo, {roundId}));
    } else {
      navigation.reset({
        routes: [{name: 'Home'}, {name: 'Round', params: {roundId}}],
      });
    }
  }, [navigation, roundId, duel, returnTo]);

  const startRound = form.handleSubmit(setup => {
    const hostPlayer = setup.players.find(({name}) =>
      isSameName(name, displayName),
    );
    dispatch(rememberSetup(setup));
    setRoundId(
      dispatch(
        createRound({
          ...setup,
          joinRole: 'player',
          hostName: displayName || null,
          hostPlayerId: hostPlayer?.id ?? null,
        }),
      ),
    );
  });

  return {
    form,
    note,
    hasUnsavedInput: isDirty && !roundId,
    isStarting: isSubmitting || roundId !== undefined,
    startRound: () => startRound(),
  };
}
