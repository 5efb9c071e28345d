import type {PushMessage, PushService} from 'services/push';
import {createEmitter} from 'utils/createEmitter';

const TEST_MESSAGE: PushMessage = {
  title: 'Test message',
  body: 'Jordan and Sam are 2 down. A press is on.',
};

export type FakePush = PushService & {
  /** Delivers `message` to the listeners, once the app has registered. */
  emit(message?: PushMessage): void;
};

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: messages.subscribe,
    emit(message = TEST_MESSAGE) {
      if (isRegistered) {
        messages.emit(message);
      }
    },
  };
}
