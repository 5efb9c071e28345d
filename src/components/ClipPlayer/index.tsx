import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useEffect, useRef, useState} from 'react';
import {
  ActivityIndicator,
  Pressable,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Video, {type OnProgressData, type VideoRef} from 'react-native-video';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {translate} from 'i18n';
import {palettes, ThemeProvider} from 'theme';

import {useStyles} from './styles';

const PROGRESS_INTERVAL_MS = 100;

type Props = {
  uri: string;
  posterUri?: string;
  startSeconds?: number;
  /** Playback returns to `startSeconds` here, or at the end of the clip. */
  endSeconds?: number;
  onTimeChange?: (seconds: number) => void;
  style?: StyleProp<ViewStyle>;
};

function LoopingVideo({
  uri,
  posterUri,
  startSeconds = 0,
  endSeconds = Infinity,
  onTimeChange,
  onError,
}: Props & {onError: () => void}) {
  const styles = useStyles();
  const videoRef = useRef<VideoRef>(null);
  const [isPaused, setPaused] = useState(false);
  const [isLoaded, setLoaded] = useState(false);
  const [isBuffering, setBuffering] = useState(false);

  useEffect(() => {
    if (isLoaded) {
      videoRef.current?.seek(startSeconds, 0);
    }
  }, [isLoaded, startSeconds]);

  function handleProgress({currentTime}: OnProgressData) {
    const toleranceSeconds = PROGRESS_INTERVAL_MS / 1000;
    if (
      currentTime > endSeconds ||
      currentTime < startSeconds - toleranceSeconds
    ) {
      videoRef.current?.seek(startSeconds, 0);
    }
    onTimeChange?.(currentTime);
  }

  return (
    <>
      <Video
        ref={videoRef}
        source={{uri}}
        poster={
          posterUri
            ? {source: {uri: posterUri}, resizeMode: 'contain'}
            : undefined
        }
        paused={isPaused}
        repeat
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => setLoaded(true)}
        onBuffer={event => setBuffering(event.isBuffering)}
        onProgress={handleProgress}
        onError={onError}
        style={styles.video}
      />
      <Pressable
        role="button"
        aria-label={translate(
          isPaused ? 'moments.player.play' : 'moments.player.pause',
        )}
        onPress={() => setPaused(!isPaused)}
        style={styles.overlay}>
        {isPaused && (
          <View style={styles.playBadge}>
            <Icon icon={Play} size={28} color="onFill" />
          </View>
        )}
        {!isPaused && (!isLoaded || isBuffering) && (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={palettes.dark.gold}
          />
        )}
      </Pressable>
    </>
  );
}

/** Plays a short clip in a loop. A tap pauses it. */
export function ClipPlayer({style, ...videoProps}: Props) {
  const styles = useStyles();
  const [hasFailed, setFailed] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        <ThemeProvider name="dark">
          <EmptyState
            icon={VideoOff}
            title={translate('moments.player.failedTitle')}
            message={translate('moments.player.failedMessage')}>
            <Button
              variant="secondary"
              label={translate('common.retry')}
              onPress={() => setFailed(false)}
            />
          </EmptyState>
        </ThemeProvider>
      ) : (
        <LoopingVideo {...videoProps} onError={() => setFailed(true)} />
      )}
    </View>
  );
}
