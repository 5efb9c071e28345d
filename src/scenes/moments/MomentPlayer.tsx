import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Modal, StatusBar, View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {ClipPlayer} from 'components/ClipPlayer';
import {IconButton} from 'components/IconButton';
import {Pill} from 'components/Pill';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import type {Moment} from 'features/moments';
import {translate} from 'i18n';
import {useServices} from 'services';
import {ThemeProvider} from 'theme';
import {formatAge} from 'utils/dates';
import {formatDuration} from 'utils/duration';

import {ProgressBar} from './ProgressBar';
import {useStyles} from './styles';

type Props = {moment: Moment; onClose: () => void};

function PlayerScreen({moment, onClose}: Props) {
  const styles = useStyles();
  const {serverUrl} = useServices();
  const [playedSeconds, setPlayedSeconds] = useState(0);
  const {authorName, hole, caption, durationSec} = moment;

  const header = (
    <View style={styles.playerHeader}>
      <StatusBar barStyle="light-content" />
      <Avatar name={authorName} />
      <View style={styles.fill}>
        <Text role="heading" variant="strong" numberOfLines={1}>
          {authorName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatAge(moment.createdAt)}
        </Text>
      </View>
      {hole !== null && (
        <Pill tone="gold" label={translate('moments.hole', {hole})} />
      )}
      <IconButton
        icon={X}
        label={translate('common.close')}
        onPress={onClose}
      />
    </View>
  );

  const footer = (
    <>
      <View style={styles.playerProgress}>
        <ProgressBar
          label={translate('moments.player.progress')}
          fraction={playedSeconds / durationSec}
        />
        <Text variant="caption" color="textSecondary" style={styles.playerTime}>
          {formatDuration(playedSeconds)} / {formatDuration(durationSec)}
        </Text>
      </View>
      {caption !== null && <Text>{caption}</Text>}
    </>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <ClipPlayer
        uri={serverUrl + moment.videoUrl}
        posterUri={serverUrl + moment.thumbUrl}
        onTimeChange={setPlayedSeconds}
        style={styles.fill}
      />
    </Screen>
  );
}

/** Plays a Moment full screen. */
export function MomentPlayer({moment, onClose}: Props) {
  return (
    <Modal
      aria-label={translate('moments.player.title', {name: moment.authorName})}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      <ThemeProvider name="dark">
        <PlayerScreen moment={moment} onClose={onClose} />
      </ThemeProvider>
    </Modal>
  );
}
