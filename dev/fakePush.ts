import type {PushMessage, PushService} from 'services/push';

const TEST_MESSAGE: PushMessage = {
  title: 'Test message',
  body: 'Jordan and Sam are 2 down. A press is on.',
};

export type FakePush = PushService & {
  /** Delivers `message` to the listeners, once the app has registered. */
  emit(message?: PushMessage): void;
};

export function createFakePush(): FakePush {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(message = TEST_MESSAGE) {
      if (isRegistered) {
        listeners.forEach(listener => listener(message));
      }
    },
  };
}
