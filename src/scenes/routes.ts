import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Hole} from 'domain/nassau';

type RoundParams = {roundId: string};

/** Fills in New Round for a group that joins the duel with `code` afterwards. */
export type DuelCourse = {
  code: string;
  courseName: string;
  holes: Hole[];
  startingHole: number;
  /** Null when the duel takes a group of either size. */
  playerCount: number | null;
};

export type RootStackParamList = {
  Home: undefined;
  Settings: undefined;
  HowItWorks: undefined;
  /** With `returnTo` or `duel`, Start leads back to the duel's set-up. */
  NewRound:
    | {rematchRoundId?: string; duel?: DuelCourse; returnTo?: 'DuelCreate'}
    | undefined;
  EditRound: RoundParams;
  Round: RoundParams & {
    tab?: 'chat' | 'moments' | 'stream' | 'duel';
    hole?: number;
  };
  Viewer: RoundParams;
  Settlement: RoundParams;
  Share: RoundParams;
  Join: {code?: string} | undefined;
  OpenLink: {code: string};
  Duels: undefined;
  DuelCreate: {roundId?: string} | undefined;
  DuelJoin: {code?: string; roundId?: string} | undefined;
  MomentRecorder: RoundParams;
  GoLive: RoundParams;
  /** After a purchase, `next` replaces the Paywall. */
  Paywall:
    | {next?: {name: 'GoLive' | 'MomentRecorder'; params: RoundParams}}
    | undefined;
};

export type SceneProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
