import {setTimeout as delay} from 'node:timers/promises';

import {buildNetworkError, deliverRequest, type Network} from './phone';
import type {Random} from './random';

const MAX_DELAY_MS = 40;
const MAX_LATE_DELAY_MS = 300;

const REQUEST_FAULT_WEIGHTS = {
  none: 10,
  delay: 3,
  dropRequest: 2,
  dropResponse: 2,
  serverError: 1,
  /** The request is answered, and a copy reaches the server later. */
  repeat: 2,
  /** The phone gives up, and the request reaches the server after its retry. */
  arriveLate: 1,
};
const FRAME_FAULT_WEIGHTS = {deliver: 16, drop: 3, disconnect: 1};

/** Makes `network` unreliable. The returned function repairs it and awaits late requests. */
export function injectFaults(
  network: Network,
  random: Random,
): () => Promise<void> {
  const requestsInTransit: Promise<unknown>[] = [];
  const waitUpTo = (maxMs: number) => delay(random.getInteger(0, maxMs));

  function sendLater(send: () => Promise<Response>) {
    requestsInTransit.push(
      waitUpTo(MAX_LATE_DELAY_MS).then(async () => (await send()).text()),
    );
  }

  async function sendWithFault(send: () => Promise<Response>) {
    switch (random.pickWeighted(REQUEST_FAULT_WEIGHTS)) {
      case 'none':
        return send();
      case 'delay': {
        await waitUpTo(MAX_DELAY_MS);
        const response = await send();
        await waitUpTo(MAX_DELAY_MS);
        return response;
      }
      case 'serverError':
        return new Response('Bad Gateway', {status: 502});
      case 'repeat':
        sendLater(send);
        return send();
      case 'arriveLate':
        sendLater(send);
        throw buildNetworkError();
      case 'dropResponse':
        await (await send()).text();
        throw buildNetworkError();
      case 'dropRequest':
        throw buildNetworkError();
    }
  }

  network.filterFrame = () => random.pickWeighted(FRAME_FAULT_WEIGHTS);
  network.intercept = (_request, send) => {
    const response = sendWithFault(send);
    requestsInTransit.push(response.catch(() => {}));
    return response;
  };

  return async () => {
    network.filterFrame = () => 'deliver';
    network.intercept = deliverRequest;
    await Promise.all(requestsInTransit);
  };
}
