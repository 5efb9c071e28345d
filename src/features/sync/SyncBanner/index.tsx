import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import X from 'lucide-react-native/icons/x';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Banner} from 'components/Banner';
import {IconButton} from 'components/IconButton';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectHasStorageFailed,
  selectHasUnreadableState,
  selectIsOffline,
  statusActions,
} from 'data/redux/statusSlice';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** Says when the phone is offline or cannot save. Otherwise it takes no space. */
export function SyncBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const hasUnreadableState = useAppSelector(selectHasUnreadableState);
  if (!isOffline && !hasStorageFailed && !hasUnreadableState) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {hasStorageFailed && (
        <Banner
          icon={HardDrive}
          tone="accent"
          message={translate('sync.storageFailed')}
        />
      )}
      {hasUnreadableState && (
        <Banner
          icon={HardDrive}
          message={translate('sync.unreadableState')}
          style={styles.dismissible}>
          <IconButton
            icon={X}
            color="gold"
            label={translate('sync.dismiss')}
            onPress={() =>
              dispatch(statusActions.unreadableStateChanged(false))
            }
          />
        </Banner>
      )}
      {isOffline && (
        <Banner icon={CloudOff} message={translate('sync.offline')} />
      )}
    </View>
  );
}
