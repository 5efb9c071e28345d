import {deliverMessage} from 'data/redux/chat/thunks';
import type {AppStore} from 'data/redux/store';

import type {Queue} from './outbox';
import {sendOperations} from './sendOperations';

/** Each round has two queues, so that a rate-limited message never delays a score. */
export function getReadyQueues({getState, dispatch}: AppStore): Queue[] {
  const {rounds, chat} = getState();
  const queues: Queue[] = [];
  for (const record of rounds.records) {
    const {round, outbox, isPaused} = record;
    if (isPaused) {
      continue;
    }
    if (outbox.length > 0) {
      queues.push({
        key: `round:${round.id}`,
        sendNext: () => dispatch(sendOperations(record)),
      });
    }
    const message = chat.threads[round.id]?.outgoing.find(m => !m.errorCode);
    if (message && round.code) {
      queues.push({
        key: `chat:${round.id}`,
        sendNext: () => dispatch(deliverMessage(round.id, message)),
      });
    }
  }
  return queues;
}
