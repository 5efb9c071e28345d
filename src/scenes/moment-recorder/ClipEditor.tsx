import {useState} from 'react';
import {View} from 'react-native';

import {ClipPlayer} from 'components/ClipPlayer';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import type {RecordedClip} from 'services/camera';
import type {TrimRange} from 'services/trimmer';
import {formatDuration} from 'utils/duration';

import {useStyles} from './styles';
import {TrimBar} from './TrimBar';

type Props = {
  clip: RecordedClip;
  range: TrimRange;
  onRangeChange: (range: TrimRange) => void;
};

/** Plays the part of the clip that will be posted, above the trim handles. */
export function ClipEditor({clip, range, onRangeChange}: Props) {
  const styles = useStyles();
  const [playheadSeconds, setPlayheadSeconds] = useState(0);
  return (
    <>
      <ClipPlayer
        uri={clip.uri}
        startSeconds={range.startSeconds}
        endSeconds={range.endSeconds}
        onTimeChange={setPlayheadSeconds}
        style={styles.player}
      />
      <View style={styles.section}>
        <View style={styles.sectionHeader}>
          <Text variant="caption" color="textSecondary">
            {translate('moments.review.trim')}
          </Text>
          <Text variant="label" color="gold">
            {formatDuration(range.endSeconds - range.startSeconds)}
          </Text>
        </View>
        <TrimBar
          clip={clip}
          range={range}
          playheadSeconds={playheadSeconds}
          onChange={onRangeChange}
        />
      </View>
    </>
  );
}
