import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Text} from 'react-native';

import {buildSnapshot, buildUuid, ROUND_ID} from 'test/factories';
import {buildMoment} from 'test/momentFactories';
import {renderElement} from 'test/renderScene';

import type {Moment} from './useMomentFeed';
import {useNewMomentCount} from './useNewMomentCount';

const MOMENT = buildMoment();
const OWN_MEMBER_ID = buildUuid(300);

function CountButton() {
  const [isFeedVisible, setFeedVisible] = useState(false);
  const count = useNewMomentCount(ROUND_ID, isFeedVisible);
  return (
    <Text role="button" onPress={() => setFeedVisible(true)}>
      {count} new
    </Text>
  );
}

async function renderAndEmit(...moments: (Moment | null)[]) {
  const {fakeApi} = await renderElement(<CountButton />, {
    rounds: [buildSnapshot({role: 'player'})],
  });
  moments.forEach((moment, index) =>
    act(() =>
      fakeApi.emit({
        type: 'moment',
        revision: index + 2,
        momentId: MOMENT.id,
        moment,
      }),
    ),
  );
}

it('counts another member’s Moment', async () => {
  await renderAndEmit(MOMENT);

  expect(screen.getByText('1 new')).toBeOnTheScreen();
});

it('does not count the user’s own Moment', async () => {
  await renderAndEmit({...MOMENT, authorId: OWN_MEMBER_ID});

  expect(screen.getByText('0 new')).toBeOnTheScreen();
});

it('stops counting a deleted Moment', async () => {
  await renderAndEmit(MOMENT, null);

  expect(screen.getByText('0 new')).toBeOnTheScreen();
});

it('resets when the feed becomes visible', async () => {
  await renderAndEmit(MOMENT);

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('0 new')).toBeOnTheScreen();
});
