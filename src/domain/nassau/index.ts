export {getRunningMargins} from './bets';
export {compareResults, type ResultChange} from './compareResults';
export {
  canPlayDuel,
  DUEL_FORMATS,
  getDuelEarlyEnd,
  getDuelSideSize,
} from './duelFormats';
export {evaluateDuel, evaluateRound} from './evaluate';
export {
  getPlayOrder,
  getUnscoredRanges,
  HOLE_COUNT,
  HOLE_NUMBERS,
  type HoleRange,
  isHoleInSegment,
  isScoreEntered,
  SEGMENTS,
} from './holes';
export {
  getAvailablePresses,
  getCancellablePresses,
  MAX_MANUAL_PRESSES,
} from './manualPresses';
export {
  getBetNetCents,
  getCentsPerBet,
  getPaidOutcome,
  type Settlement,
  settleMatch,
} from './money';
export {allocateStrokes, getCourseStrokes, getStrokesReceived} from './strokes';
export type * from './types';
export {getWorstCaseStakeCount} from './worstCase';
