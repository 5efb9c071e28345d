import {useState} from 'react';
import {Image, View} from 'react-native';

import {MIN_CLIP_SECONDS} from 'features/moments';
import {translate} from 'i18n';
import type {RecordedClip} from 'services/camera';
import type {TrimRange} from 'services/trimmer';

import {TrimHandle} from './TrimHandle';
import {TRACK_INSET, useStyles} from './trimStyles';
import {FILMSTRIP_FRAME_COUNT, useFilmstrip} from './useFilmstrip';

type Props = {
  clip: RecordedClip;
  range: TrimRange;
  playheadSeconds: number;
  onChange: (range: TrimRange) => void;
};

/** A filmstrip with a handle at each end of the part to keep. */
export function TrimBar({clip, range, playheadSeconds, onChange}: Props) {
  const styles = useStyles();
  const frameUris = useFilmstrip(clip);
  const [trackWidth, setTrackWidth] = useState(0);
  const {startSeconds, endSeconds} = range;
  const pointsPerSecond = trackWidth / clip.durationSeconds;
  const startX = startSeconds * pointsPerSecond;
  const endX = endSeconds * pointsPerSecond;
  const playheadX = Math.min(
    endX,
    Math.max(startX, playheadSeconds * pointsPerSecond),
  );

  return (
    <View style={styles.bar}>
      <View
        aria-hidden
        onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        style={styles.track}>
        {frameUris.map(uri => (
          <Image
            key={uri}
            source={{uri}}
            style={{width: trackWidth / FILMSTRIP_FRAME_COUNT}}
          />
        ))}
        <View style={[styles.removedPart, {width: startX}]} />
        <View
          style={[styles.removedPart, {left: endX, width: trackWidth - endX}]}
        />
        <View style={[styles.keptPart, {left: startX, width: endX - startX}]} />
      </View>
      <View style={[styles.playhead, {left: TRACK_INSET + playheadX}]} />
      <TrimHandle
        edge="start"
        label={translate('moments.review.trimStart')}
        seconds={startSeconds}
        minSeconds={0}
        maxSeconds={endSeconds - MIN_CLIP_SECONDS}
        pointsPerSecond={pointsPerSecond}
        onChange={seconds => onChange({startSeconds: seconds, endSeconds})}
      />
      <TrimHandle
        edge="end"
        label={translate('moments.review.trimEnd')}
        seconds={endSeconds}
        minSeconds={startSeconds + MIN_CLIP_SECONDS}
        maxSeconds={clip.durationSeconds}
        pointsPerSecond={pointsPerSecond}
        onChange={seconds => onChange({startSeconds, endSeconds: seconds})}
      />
    </View>
  );
}
