import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {v7 as createUuid} from 'uuid';
import {z} from 'zod';

import {getErrorText} from 'data/api/errorText';
import type {Schemas} from 'data/api/types';
import {createDuel} from 'data/duels';
import {useAppDispatch} from 'data/redux/hooks';
import type {Round} from 'data/redux/rounds';
import {
  canPlayDuel,
  DUEL_FORMATS,
  type DuelFormat,
  getCentsPerBet,
  getDuelSideSize,
  type PressRules,
} from 'domain/nassau';
import {type Lineup, useShowDuel} from 'features/duels';
import {CENTS_PER_UNIT, formatMoney} from 'features/match';
import {stakeSchema} from 'features/setup/fieldSchemas';
import {translate} from 'i18n';
import {toTextFieldProps} from 'utils/forms';

const formSchema = z.object({stake: stakeSchema});

/** Returns why a group of `count` cannot play `format`, or null if it can. */
function findFormatObstacle(format: DuelFormat, count: number): string | null {
  const required = getDuelSideSize(format, count);
  return canPlayDuel(format, required, count)
    ? null
    : translate('duels.lineup.wrongSize', {required, count});
}

/** The stake and the press rules start as the round's own. */
export function useDuelCreateViewModel(round: Round, lineup: Lineup) {
  const dispatch = useAppDispatch();
  const showDuel = useShowDuel();
  const groupSize = round.players.length;
  const [duelId] = useState(() => createUuid());
  const [pickedFormat, setPickedFormat] = useState<DuelFormat>('bestBall2');
  const [pressRules, setPressRules] = useState<PressRules>({
    autoPressMode: round.autoPressMode,
    pressTrigger: round.pressTrigger,
    autoPressTotal: round.autoPressTotal,
  });
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {stake: String(round.stakeCents / CENTS_PER_UNIT)},
  });
  const stake = useController({control, name: 'stake'});

  const format = findFormatObstacle(pickedFormat, groupSize)
    ? 'bestBall2'
    : pickedFormat;
  const sideSize = getDuelSideSize(format, groupSize);
  const playerIds = lineup.getPlayers(sideSize).map(player => player.id);
  const stakeCents = stakeSchema.safeParse(stake.field.value).data;
  const centsPerBet = getCentsPerBet(stakeCents ?? 0, sideSize);
  const {currency, startingHole} = round;

  const creation = useMutation({
    mutationFn: (body: Schemas['DuelCreate']) => dispatch(createDuel(body)),
    onSuccess: (_, {roundId}) => showDuel(roundId),
  });
  const submitForm = handleSubmit(values =>
    creation.mutate({
      ...pressRules,
      id: duelId,
      roundId: round.id,
      playerIds,
      format,
      stakeCents: values.stake,
    }),
  );

  return {
    formatOptions: DUEL_FORMATS.map(value => ({
      value,
      obstacle: findFormatObstacle(value, groupSize),
    })),
    format,
    selectFormat: setPickedFormat,
    sideSize,
    stakeField: toTextFieldProps(stake),
    stakeHint: stakeCents
      ? translate('duels.form.stakeHint', {
          amount: formatMoney(centsPerBet, currency),
          stake: formatMoney(stakeCents, currency),
        })
      : translate('setup.stake.hint'),
    pressRules,
    setPressRules,
    pressTerms: stakeCents ? {centsPerBet, currency, startingHole} : undefined,
    canSubmit: playerIds.length === sideSize && round.code !== null,
    isSubmitting: creation.isPending,
    error: creation.error ? getErrorText(creation.error) : undefined,
    submitForm: () => submitForm(),
  };
}
