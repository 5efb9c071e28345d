export const live = {
  badge: 'LIVE',
  viewers: {one: '1 watching', other: '%{count} watching'},
  goLive: 'Go Live',
  player: {
    label: 'Live video',
    play: 'Play',
    mute: 'Mute',
    unmute: 'Turn sound on',
    enterFullScreen: 'Full screen',
    exitFullScreen: 'Exit full screen',
  },
  status: {
    idle: {
      title: 'Nobody is live',
      message:
        'When the scorekeeper goes live, the picture appears here. Watching is free.',
    },
    connecting: {
      title: 'Going live',
      message: 'The first pictures are on their way from the course.',
    },
    loading: {
      title: 'Joining the stream',
      message: 'The picture runs a few seconds behind play.',
    },
    reconnecting: {
      title: 'Reconnecting',
      message: 'The signal dropped. The picture comes back by itself.',
    },
    ended: {
      title: 'The stream has ended',
      message: 'If the scorekeeper goes live again, the picture appears here.',
    },
    finished: {
      title: 'The round is over',
      message: 'Live video is not kept. Clips stay in Moments.',
    },
  },
  host: {
    idle: {
      title: 'Stream this round',
      message:
        'Anyone with the code watches free, with the match on screen. You keep scoring as you film.',
    },
    ended: {
      title: 'Your stream has ended',
      message: 'You can go live again at any time.',
    },
  },
  broadcast: {
    start: 'Start stream',
    stop: 'Stop stream',
    scores: 'Scores',
    scoresWhileLive: 'You are still live',
    ready: 'Ready when you are',
    readyHint: 'Anyone with the code %{code} can watch and listen.',
    unsharedHint: 'This round needs a connection before it can be streamed.',
    connecting: 'Going live',
    connectingHint: 'Viewers get the picture in about 15 seconds.',
    reconnecting: 'Reconnecting',
    reconnectingHint:
      'Your scores are safe. The stream ends after 2 minutes without a connection.',
    interrupted: 'Camera paused',
    interruptedHint:
      'A call or another app has the camera. Come back within 2 minutes to carry on.',
    stopped: 'Stream ended',
    stoppedHint: {
      zero: 'Live for %{duration}.',
      one: 'Live for %{duration}, with 1 viewer at the peak.',
      other: 'Live for %{duration}, with %{count} viewers at the peak.',
    },
    lostHint:
      'The video stopped getting through. Start again when you have signal.',
    failed: 'Couldn’t go live',
    quality: {good: 'Good', weak: 'Weak', lost: 'Lost'},
    qualityLabel: 'Connection: %{quality}',
    cameraFailed: 'Couldn’t switch the camera. Try again.',
    confirmStop: {
      title: 'End the stream?',
      message: 'Viewers keep the scorecard, and you can go live again.',
      confirm: 'End stream',
      cancel: 'Stay live',
    },
  },
};
