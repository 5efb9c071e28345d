import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useServices} from 'services';
import type {PushMessage} from 'services/push';

const DISPLAY_DURATION_MS = 6000;

/** Registers for push messages, and holds the latest one for a few seconds. */
export function usePushMessage() {
  const {push, crashReporter} = useServices();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(() => {
    push?.register().catch(error => crashReporter.recordError(error));
    return push?.onMessage(setMessage);
  }, [push, crashReporter]);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      `${message.title}. ${message.body}`,
    );
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return {message, dismissMessage: () => setMessage(null)};
}
