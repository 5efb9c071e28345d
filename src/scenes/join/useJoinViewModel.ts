import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {showToast} from 'components/Toast';
import {hasErrorCode} from 'data/api/ApiError';
import {getErrorText} from 'data/api/errorText';
import type {RoundSnapshot} from 'data/api/types';
import {useFindDuel} from 'data/duels';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectDisplayName, setDisplayName} from 'data/redux/preferencesSlice';
import {fetchSnapshot, joinRound} from 'data/redux/rounds';
import {codeSchema} from 'features/codes/codeSchema';
import {personNameSchema} from 'features/setup/fieldSchemas';
import {translate} from 'i18n';
import {getRoundRoute} from 'scenes/getRoundRoute';
import {toTextFieldProps} from 'utils/forms';

import {findMatchingPlayer} from './findMatchingPlayer';

const joinSchema = z.object({code: codeSchema, displayName: personNameSchema});

/** A round that was found, and the name to join it under. */
export type Candidate = {round: RoundSnapshot; displayName: string};

/** Whether the joiner must say which player they are, if any. */
function hasPlayerChoice({round, displayName}: Candidate): boolean {
  const role = round.membership?.role ?? 'viewer';
  if (round.joinRole === 'viewer' || role === 'host') {
    return false;
  }
  // A player who picked the wrong name corrects it by joining under the right one.
  return role === 'player'
    ? findMatchingPlayer(round.players, displayName) !== undefined
    : round.players.some(player => !player.isClaimed);
}

export function useJoinViewModel(initialCode = '') {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const findDuel = useFindDuel();
  const savedName = useAppSelector(selectDisplayName);
  const [candidate, setCandidate] = useState<Candidate>();
  const {control, handleSubmit, setError, setFocus} = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: {code: initialCode, displayName: savedName},
  });

  async function enterRound(
    {round, displayName}: Candidate,
    playerId?: string,
  ) {
    const {id, membership, joinRole} = await dispatch(
      joinRound(round.code, {displayName, playerId}),
    );
    dispatch(setDisplayName(displayName));
    if (joinRole === 'viewer' && membership?.role === 'viewer') {
      showToast(translate('join.viewersOnly'), 'info');
    }
    navigation.reset({
      routes: [{name: 'Home'}, getRoundRoute(id, membership?.role)],
    });
  }

  function findRound(code: string): Promise<RoundSnapshot | null> {
    return dispatch(fetchSnapshot(code)).catch(error => {
      if (hasErrorCode(error, 'round_not_found')) {
        return null;
      }
      throw error;
    });
  }

  const lookup = useMutation({
    async mutationFn({code: {code}, displayName}: z.output<typeof joinSchema>) {
      const round = await findRound(code);
      if (round && hasPlayerChoice({round, displayName})) {
        setCandidate({round, displayName});
      } else if (round) {
        await enterRound({round, displayName});
      } else if (await findDuel(code)) {
        navigation.navigate('DuelJoin', {code});
      } else {
        setError('code', {message: translate('errors.round_not_found')});
      }
    },
  });

  const choice = useMutation({
    mutationFn: ({playerId, ...chosen}: Candidate & {playerId?: string}) =>
      enterRound(chosen, playerId),
  });

  const submitForm = handleSubmit(values => {
    Keyboard.dismiss();
    lookup.mutate(values);
  });

  return {
    codeField: toTextFieldProps(useController({control, name: 'code'})),
    nameField: toTextFieldProps(useController({control, name: 'displayName'})),
    focusName: () => setFocus('displayName'),
    submitForm: () => submitForm(),
    isLookingUp: lookup.isPending,
    lookupError: lookup.error ? getErrorText(lookup.error) : undefined,
    candidate,
    isJoining: choice.isPending,
    joinError: choice.error ? getErrorText(choice.error) : undefined,
    confirmChoice: choice.mutate,
    cancelChoice() {
      choice.reset();
      setCandidate(undefined);
    },
  };
}
