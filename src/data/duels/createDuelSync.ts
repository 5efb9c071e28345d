import type {AppStore, RootState} from 'data/redux/store';
import {createOutbox, type Queue} from 'data/sync/outbox';
import type {ChannelOptions} from 'data/sync/roundChannel';

import {type DuelChannel, openDuelChannel} from './channel';
import {settleDuel} from './requests';
import {selectDuelRoundId} from './selectors';
import {selectDuel} from './slice';
import {removeDuel} from './storage';

/** Lists the loaded rounds that are in a duel and that the server still knows. */
function listLinks({rounds}: RootState) {
  return rounds.records.flatMap(({round, isPaused}) =>
    round.duel && !isPaused ? {round, link: round.duel} : [],
  );
}

/** Lists a settlement to send for each of this captain's duels that awaits one. */
function getSettlementQueues({getState, dispatch}: AppStore): Queue[] {
  return listLinks(getState()).flatMap(({round, link}) => {
    const duel = selectDuel(getState(), link.id);
    const sideB = duel?.sideB;
    const isAwaitingSettlement =
      (duel?.status === 'linked' || duel?.status === 'underReview') &&
      duel.sideA.isFinished &&
      sideB?.isFinished;
    return round.role === 'host' && isAwaitingSettlement
      ? {key: duel.id, sendNext: () => dispatch(settleDuel({...duel, sideB}))}
      : [];
  });
}

/**
 * Follows the duel of every loaded round, whatever screen is showing, and
 * stores its settlement as soon as both rounds are finished.
 */
export function createDuelSync(options: ChannelOptions) {
  const {store, backoff, onError} = options;
  const channels = new Map<string, DuelChannel>();
  const outbox = createOutbox({
    getReadyQueues: () => getSettlementQueues(store),
    backoff,
    reportError: onError,
  });

  function updateChannels() {
    const links = listLinks(store.getState());
    for (const [duelId, channel] of channels) {
      if (!links.some(({link}) => link.id === duelId)) {
        channels.delete(duelId);
        channel.close();
        if (!selectDuelRoundId(store.getState(), duelId)) {
          store.dispatch(removeDuel(duelId));
        }
      }
    }
    for (const {round, link} of links) {
      if (!channels.has(link.id)) {
        channels.set(link.id, openDuelChannel(round.id, link, options));
      }
    }
    outbox.flush();
  }

  const unsubscribe = store.subscribe(updateChannels);

  return {
    resync() {
      channels.forEach(channel => channel.resync());
      outbox.retryNow();
    },
    close() {
      unsubscribe();
      outbox.stop();
      channels.forEach(channel => channel.close());
    },
  };
}
