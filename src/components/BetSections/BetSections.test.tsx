import {fireEventAsync, screen} from '@testing-library/react-native';
import {startTransition, Suspense, use, useState} from 'react';
import {Button, ScrollView, Text} from 'react-native';

import {evaluateRound} from 'domain/nassau';
import {buildSnapshot} from 'test/factories';
import {LARGEST_TREE} from 'test/largestTree';
import {renderElement} from 'test/renderScene';

import {BetSections} from '.';

const {bets} = evaluateRound(buildSnapshot(LARGEST_TREE));
const baseBets = bets.filter(bet => bet.kind === 'base');
const pendingPromise = new Promise<null>(() => {});

function Suspended() {
  return use(pendingPromise);
}

/** Its button starts a render with fewer bets, which never commits. */
function InterruptedList() {
  const [isShortened, setShortened] = useState(false);
  return (
    <Suspense>
      <Button
        title="Shorten"
        onPress={() => startTransition(() => setShortened(true))}
      />
      <BetSections
        bets={isShortened ? baseBets : bets}
        renderBet={bet => <Text>{bet.key}</Text>}
      />
      {isShortened && <Suspended />}
    </Suspense>
  );
}

it('scrolls the committed bets after React discards a render', async () => {
  await renderElement(<InterruptedList />);
  await fireEventAsync.press(screen.getByText('Shorten'));

  await fireEventAsync.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: {
      contentOffset: {x: 0, y: 2000},
      contentSize: {width: 400, height: 60_000},
      layoutMeasurement: {width: 400, height: 900},
    },
  });

  expect(screen.getByText(bets[22].key)).toBeVisible();
});
