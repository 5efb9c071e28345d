import type {FinishRequest} from 'data/api/finishRequest';
import type {
  Role,
  RoundScore,
  RoundSnapshot,
  Schemas,
  TermChange,
} from 'data/api/types';
import type {ManualPress, Score} from 'domain/nassau';

/** The server's last word on a round. At revision 0 the server has yet to see it. */
export type ConfirmedRound = Omit<RoundSnapshot, 'code' | 'viewerCount'> & {
  code: string | null;
};

/** A round as the screens show it, with this phone's pending writes on top. */
export type Round = Omit<ConfirmedRound, 'revision'> & {
  role: Role;
  /** Whether this phone may enter scores now. */
  canScore: boolean;
};

export type RoundSetup = Omit<Schemas['RoundCreate'], 'id' | 'createdAt'>;

export type RoundChanges = {
  [Field in Exclude<keyof Schemas['RoundUpdate'], 'operationId'>]?: NonNullable<
    Schemas['RoundUpdate'][Field]
  >;
};

export type Write =
  | {type: 'create'; payload: Schemas['RoundCreate']}
  | {type: 'update'; payload: RoundChanges}
  | {type: 'score'; payload: Score & {updatedAt: string}}
  | {type: 'press' | 'cancelPress'; payload: ManualPress}
  | {type: 'finish'; payload: FinishRequest}
  | {type: 'reopen' | 'delete'};

/** A write in the outbox. The server applies each `id` at most once. */
export type PendingOp = Write & {id: string; createdAt: string};

/** A cell that differs between the card the host settled and the server's. */
export type ScoreChange = {settled: Score | null; current: RoundScore};

/** Something the user must be told. It stays until dismissed. */
export type Notice = {id: string} & (
  | {kind: 'refused'; writeType: Write['type']; code: string; holes: number[]}
  | {kind: 'finishConflict'; changes: ScoreChange[]}
  | {kind: 'lateScores'; scores: RoundScore[]}
  | {kind: 'termsChanged'; changes: TermChange[]}
  | {kind: 'duel'; status: 'linked' | 'void'}
);

export type StoredRound = {
  confirmed: ConfirmedRound;
  /** Oldest first. */
  outbox: PendingOp[];
  /** Set while the server refuses this phone as host. Nothing is sent or dropped. */
  isPaused: boolean;
  notices: Notice[];
};

/** Unchanged parts of `round` and `input` keep their identity across updates. */
export type RoundRecord = StoredRound & {
  round: Round;
  input: Schemas['EngineInputs'];
};
