import type {NativeStackScreenProps} from '@react-navigation/native-stack';

type RoundParams = {roundId: string};

export type RootStackParamList = {
  Home: undefined;
  Settings: undefined;
  HowItWorks: undefined;
  NewRound: {rematchRoundId?: string; duelCode?: string} | undefined;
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
