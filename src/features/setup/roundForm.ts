import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useFormContext} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {CENTS_PER_UNIT} from 'features/match';
import {translate} from 'i18n';

import {findCardProblems, PLACEHOLDER_CARD, toCardText, toHoles} from './card';
import {getLocaleCurrency} from './currencies';
import {
  courseNameSchema,
  handicapSchema,
  isSameName,
  personNameSchema,
  stakeSchema,
} from './fieldSchemas';
import {
  getPlayerCount,
  getSlotSide,
  SLOT_COUNT,
  type PlayerText,
} from './playerSlots';

export const SINGLES_ALLOWANCE_PCT = 100;
export const FOURBALL_ALLOWANCE = {min: 50, max: 100, step: 5, usual: 90};

const cardSchema = z
  .object({par: z.array(z.string()), strokeIndex: z.array(z.string())})
  .superRefine((card, context) =>
    findCardProblems(card).forEach(({message}) => context.addIssue(message)),
  );

const playersSchema = z
  .array(
    z.object({
      id: z.string(),
      name: personNameSchema,
      handicap: handicapSchema,
    }),
  )
  .superRefine(
    (players, context) =>
      players.forEach(({name}, index) => {
        const earlierPlayers = players.slice(0, index);
        if (
          name &&
          earlierPlayers.some(player => isSameName(player.name, name))
        ) {
          context.addIssue({
            code: 'custom',
            path: [index, 'name'],
            message: translate('setup.errors.duplicateName', {name}),
          });
        }
      }),
    // Runs despite an invalid handicap, so that all errors show at once.
    {when: () => true},
  );

const fieldsSchema = z.object({
  courseName: courseNameSchema,
  card: cardSchema,
  format: z.enum(['singles', 'fourball']),
  players: playersSchema,
  stake: stakeSchema,
  currency: z.string(),
  startingHole: z.number(),
  pressRules: z.object({
    autoPressMode: z.enum(['off', 'standard', 'degenerate']),
    pressTrigger: z.number(),
    autoPressTotal: z.boolean(),
  }),
  fourballAllowancePct: z.number(),
  playersMayScore: z.boolean(),
});

export type RoundFormValues = z.input<typeof fieldsSchema>;

function toRoundSetup({
  card,
  players,
  stake,
  pressRules,
  fourballAllowancePct,
  ...fields
}: z.output<typeof fieldsSchema>) {
  return {
    ...fields,
    ...pressRules,
    holes: toHoles(card),
    players: players
      .map(({id, name, handicap}, slotIndex) => ({
        id,
        name,
        handicapIndex: handicap,
        team: getSlotSide(slotIndex),
      }))
      .sort((a, b) => a.team.localeCompare(b.team)),
    stakeCents: stake,
    allowancePct:
      fields.format === 'singles'
        ? SINGLES_ALLOWANCE_PCT
        : fourballAllowancePct,
  };
}

/** Everything that the host sets for a round. */
export type RoundSetup = ReturnType<typeof toRoundSetup>;

export const roundFormSchema = z
  .transform((values: RoundFormValues) => ({
    ...values,
    players: values.players.slice(0, getPlayerCount(values.format)),
  }))
  .pipe(fieldsSchema)
  .transform(toRoundSetup);

function createEmptyPlayer(): PlayerText {
  return {id: createUuid(), name: '', handicap: ''};
}

export function createDefaultValues(): RoundFormValues {
  return {
    courseName: '',
    card: PLACEHOLDER_CARD,
    format: 'singles',
    players: Array.from({length: SLOT_COUNT}, createEmptyPlayer),
    stake: '5',
    currency: getLocaleCurrency(),
    startingHole: 1,
    pressRules: {
      autoPressMode: 'standard',
      pressTrigger: 2,
      autoPressTotal: true,
    },
    fourballAllowancePct: FOURBALL_ALLOWANCE.usual,
    playersMayScore: false,
  };
}

export function toFormValues(setup: RoundSetup): RoundFormValues {
  const {autoPressMode, pressTrigger, autoPressTotal} = setup;
  const players = Array.from({length: SLOT_COUNT}, (_, slotIndex) => {
    const sidePlayers = setup.players.filter(
      ({team}) => team === getSlotSide(slotIndex),
    );
    const player = sidePlayers[Math.floor(slotIndex / 2)];
    return player
      ? {id: player.id, name: player.name, handicap: `${player.handicapIndex}`}
      : createEmptyPlayer();
  });
  return {
    courseName: setup.courseName,
    card: toCardText(setup.holes),
    format: setup.format,
    players,
    stake: String(setup.stakeCents / CENTS_PER_UNIT),
    currency: setup.currency,
    startingHole: setup.startingHole,
    pressRules: {autoPressMode, pressTrigger, autoPressTotal},
    fourballAllowancePct:
      setup.format === 'fourball'
        ? setup.allowancePct
        : FOURBALL_ALLOWANCE.usual,
    playersMayScore: setup.playersMayScore,
  };
}

/** The values of `setup` with new player ids, since ids are unique across rounds. */
export function createRematchValues(setup: RoundSetup): RoundFormValues {
  const players = setup.players.map(player => ({...player, id: createUuid()}));
  return toFormValues({...setup, players});
}

export function useRoundForm(defaultValues: RoundFormValues) {
  return useForm<RoundFormValues, unknown, RoundSetup>({
    defaultValues,
    resolver: zodResolver(roundFormSchema),
  });
}

export function useRoundFormContext() {
  const form = useFormContext<RoundFormValues, unknown, RoundSetup>();
  /** Changes a field as typing in it would. */
  const setField: typeof form.setValue = (name, value) =>
    form.setValue(name, value, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  return {...form, setField};
}
