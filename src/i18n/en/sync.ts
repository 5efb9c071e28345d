export const sync = {
  offline: 'Offline – syncing later',
  storageFailed:
    'Couldn’t save on this phone. Free up storage before you close the app.',
  unreadableState:
    'Some saved data couldn’t be opened. It has been set aside on this phone, not erased.',
  dismiss: 'Dismiss',
  needsAttention: 'Your round at %{courseName} needs a look.',
  open: 'Open',
};
