import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Glow} from 'components/Gradient';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {Benefits} from './Benefits';
import {PurchaseFooter} from './PurchaseFooter';
import {ShotTracer} from './ShotTracer';
import {useStyles} from './styles';
import {usePaywallViewModel} from './usePaywallViewModel';

export function PaywallScene(props: SceneProps<'Paywall'>) {
  const styles = useStyles();
  const viewModel = usePaywallViewModel(props);
  const {runningAction} = viewModel;
  return (
    <Screen
      backdrop={
        <View style={styles.glow}>
          <Glow />
        </View>
      }
      header={
        <View style={styles.header}>
          <IconButton
            icon={X}
            label={translate('common.close')}
            onPress={viewModel.close}
          />
          <Button
            label={translate('subscription.restore')}
            variant="plain"
            isCompact
            isLoading={runningAction === 'restore'}
            isDisabled={runningAction === 'purchase'}
            onPress={viewModel.restore}
          />
        </View>
      }
      footer={<PurchaseFooter viewModel={viewModel} />}>
      <Benefits />
      <ShotTracer />
    </Screen>
  );
}
