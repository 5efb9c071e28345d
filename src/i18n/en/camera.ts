export const camera = {
  starting: 'Starting the camera',
  denied: {
    title: 'Camera access needed',
    message: 'Turn on the camera and the microphone for Two Down in Settings.',
  },
  unavailable: {
    title: 'The camera won’t start',
    message:
      'Another app may be using it. Close that app, then open this screen again.',
  },
  openSettings: 'Open Settings',
  flip: 'Flip camera',
  mute: 'Mute microphone',
  unmute: 'Unmute microphone',
};
