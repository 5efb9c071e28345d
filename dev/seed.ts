// Seeds a round in play and a finished one on the server at API_URL.

import {
  buildRoundSetup,
  ALEX,
  CASEY,
  FOUR_BALL,
  JORDAN,
  SAM,
} from 'test/factories';
import {buildScores, COURSES} from 'test/nassau';

import {registerApiDevice} from './apiDevice';

const apiUrl = process.env.API_URL ?? 'http://localhost:8000';

function getCourse(index: number) {
  const course = COURSES[index];
  if (!course) {
    throw new Error(`COURSES has no course at index ${index}`);
  }
  return {courseName: course.name, holes: course.holes};
}

async function seedRoundInPlay() {
  const host = await registerApiDevice(apiUrl);
  const round = await host.createRound(
    buildRoundSetup({
      ...FOUR_BALL,
      ...getCourse(0),
      stakeCents: 500,
      autoPressMode: 'standard',
      playersMayScore: true,
      players: [
        {...ALEX, handicapIndex: 8.2},
        {...JORDAN, handicapIndex: 14.5},
        {...SAM, handicapIndex: 5.1},
        {...CASEY, handicapIndex: 19},
      ],
    }),
  );
  await host.writeScores(round, [
    ...buildScores(ALEX.id, [5, 4, 4, 6, 4, 3, 4]),
    ...buildScores(JORDAN.id, [6, 5, 5, 5, 5, 4, 3]),
    ...buildScores(SAM.id, [5, 5, 4, 4, 4, 2, 3]),
    ...buildScores(CASEY.id, [7, 6, 5, 6, 'X', 4, 5]),
  ]);
  const viewer = await registerApiDevice(apiUrl);
  await viewer.joinRound(round, 'Riley');
  await viewer.postMessage(round, 'Did Sam really birdie the 6th?');
  await host.postMessage(
    round,
    'From off the green. We’ll never hear the end of it.',
  );
  return round;
}

async function seedFinishedRound() {
  const host = await registerApiDevice(apiUrl);
  const round = await host.createRound(
    buildRoundSetup({
      ...getCourse(1),
      autoPressMode: 'standard',
      players: [
        {...ALEX, handicapIndex: 4},
        {...SAM, handicapIndex: 10},
      ],
    }),
  );
  await host.writeScores(round, [
    ...buildScores(
      ALEX.id,
      [4, 3, 4, 4, 5, 5, 5, 3, 4, 6, 3, 5, 3, 4, 5, 5, 4, 4],
    ),
    ...buildScores(
      SAM.id,
      [6, 4, 4, 5, 5, 7, 5, 4, 5, 5, 3, 4, 4, 5, 5, 5, 5, 6],
    ),
  ]);
  return host.finishRound(round);
}

async function seedRounds() {
  const roundInPlay = await seedRoundInPlay();
  const finishedRound = await seedFinishedRound();
  console.log(`Round in play    ${roundInPlay.code}`);
  console.log(`Finished round   ${finishedRound.code}`);
}

seedRounds().catch(error => {
  console.error(`Seeding ${apiUrl} failed: ${error}`);
  process.exitCode = 1;
});
