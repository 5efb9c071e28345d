import type {Hole, Side} from 'domain/nassau';
import {
  getScorecard,
  type Match,
  type Nine,
  type Scorecard,
  type ScorecardCell,
  type ScorecardRow,
} from 'features/match';
import {translate} from 'i18n';

function getTeamCell(
  {result}: Match,
  side: Side,
  group: string,
  {number: hole, par}: Hole,
): ScorecardCell {
  const score = result.sideScores[side][hole - 1];
  const isWinner = result.holeResults[hole - 1] === side;
  const cell = {hole, par, mark: null, strokeCount: 0, net: null, isWinner};
  if (!score) {
    return {
      ...cell,
      text: translate('match.status.pending'),
      spokenText: translate('duels.tab.spokenUnplayed', {group, hole}),
    };
  }
  const {net} = score;
  if (net === null) {
    return {
      ...cell,
      text: translate('match.card.pickedUp'),
      spokenText: translate('duels.tab.spokenPickedUp', {group, hole}),
    };
  }
  const spokenNet = translate('duels.tab.spokenNet', {group, hole, net});
  return {
    ...cell,
    text: String(net),
    spokenText: isWinner
      ? `${spokenNet}, ${translate('match.card.spokenWinner')}`
      : spokenNet,
  };
}

/** Adds up a side's nets. A "+" marks a sum that leaves out a pick-up. */
function formatNetTotal({result}: Match, side: Side, holes: readonly Hole[]) {
  const scores = holes.flatMap(
    ({number}) => result.sideScores[side][number - 1] ?? [],
  );
  const nets = scores.flatMap(({net}) => net ?? []);
  if (nets.length === 0) {
    return '';
  }
  const total = nets.reduce((sum, net) => sum + net);
  return nets.length < scores.length ? `${total}+` : String(total);
}

/** Returns one nine with a row per group, and a dash wherever a score is awaited. */
export function getTeamCard(
  allHoles: readonly Hole[],
  match: Match,
  ownSide: Side,
  nine: Nine,
): Scorecard {
  const {holes, par, matchCells} = getScorecard(
    {holes: allHoles, scores: []},
    {...match, players: []},
    nine,
  );
  const rows = (['A', 'B'] as const).map((side): ScorecardRow => {
    const name = translate(
      side === ownSide ? 'duels.tab.us' : 'duels.tab.them',
    );
    return {
      player: {id: side, name, team: side},
      shortName: name,
      cells: holes.map(hole => getTeamCell(match, side, name, hole)),
      nineTotal: formatNetTotal(match, side, holes),
      roundTotal: '',
    };
  });
  return {
    holes,
    par,
    rows,
    matchCells: matchCells.map(cell =>
      match.result.holeResults[cell.hole - 1]
        ? cell
        : {
            ...cell,
            text: translate('match.status.pending'),
            spokenText: translate('duels.tab.spokenUndecided', {
              hole: cell.hole,
            }),
          },
    ),
  };
}
