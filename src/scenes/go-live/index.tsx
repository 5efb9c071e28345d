import X from 'lucide-react-native/icons/x';
import {StatusBar, View} from 'react-native';

import {CameraNotice} from 'components/CameraNotice';
import {OverlayButton} from 'components/OverlayButton';
import {Screen} from 'components/Screen';
import {useCameraSession} from 'features/camera';
import {translate} from 'i18n';
import {RoundGate} from 'scenes/round/RoundGate';
import type {SceneProps} from 'scenes/routes';
import {useServices} from 'services';
import {INITIAL_CAMERA_SETTINGS} from 'services/camera';
import {ThemeProvider} from 'theme';

import {BroadcastView} from './BroadcastView';
import {useStyles} from './styles';

export function GoLiveScene({route, navigation}: SceneProps<'GoLive'>) {
  const styles = useStyles();
  const services = useServices();
  const camera = useCameraSession(INITIAL_CAMERA_SETTINGS);
  return (
    <ThemeProvider name="dark">
      <StatusBar barStyle="light-content" />
      {camera.status === 'ready' ? (
        <RoundGate roundId={route.params.roundId}>
          <BroadcastView
            session={camera.session}
            isInterrupted={camera.isInterrupted}
          />
        </RoundGate>
      ) : (
        <Screen
          header={
            <View style={styles.header}>
              <OverlayButton
                icon={X}
                label={translate('common.close')}
                onPress={navigation.goBack}
              />
            </View>
          }>
          <CameraNotice
            status={camera.status}
            onOpenSettings={services.camera.openSettings}
          />
        </Screen>
      )}
    </ThemeProvider>
  );
}
