import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {Moment} from 'features/moments';
import {translate} from 'i18n';
import {useServices} from 'services';
import {formatTime} from 'utils/dates';
import {formatDuration} from 'utils/duration';

import {useStyles} from './styles';

type Props = {
  moment: Moment;
  onPlay: (momentId: string) => void;
  onShowActions: (momentId: string) => void;
};

export const MomentTile = memo(function Tile({
  moment,
  onPlay,
  onShowActions,
}: Props) {
  const styles = useStyles();
  const {serverUrl} = useServices();
  const {id, authorName: name, hole, caption} = moment;
  const holeLabel = hole === null ? null : translate('moments.hole', {hole});
  const duration = formatDuration(moment.durationSec);

  return (
    <View style={styles.cell}>
      <View style={styles.tile}>
        <Touchable
          aria-label={[
            translate('moments.tile.play', {name}),
            holeLabel,
            duration,
          ]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onPlay(id)}
          style={styles.thumbnail}>
          <Image
            aria-hidden
            source={{uri: serverUrl + moment.thumbUrl}}
            style={StyleSheet.absoluteFill}
          />
          {holeLabel !== null && (
            <View style={[styles.badge, styles.holeBadge]}>
              <Text variant="label" color="onFill">
                {holeLabel}
              </Text>
            </View>
          )}
          <View style={[styles.badge, styles.durationBadge]}>
            <Icon icon={Play} size={13} color="onFill" />
            <Text variant="label" color="onFill">
              {duration}
            </Text>
          </View>
        </Touchable>
        <View style={styles.byline}>
          <View style={styles.fill}>
            <Text variant="label" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="micro" color="textSecondary">
              {formatTime(moment.createdAt)}
            </Text>
          </View>
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={translate('moments.tile.options', {name})}
            onPress={() => onShowActions(id)}
          />
        </View>
        {caption !== null && (
          <Text variant="caption" numberOfLines={2} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
});
