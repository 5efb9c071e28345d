import Clipboard from '@react-native-clipboard/clipboard';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import {StyleSheet, View} from 'react-native';

import {Button} from 'components/Button';
import {showToast} from 'components/Toast';
import {translate} from 'i18n';
import {useServices} from 'services';
import {spacing} from 'theme';

type Props = {link: string; title: string; message: string};

export function copyLink(link: string): void {
  Clipboard.setString(link);
  showToast(translate('share.copied'));
}

/** Copies `link`, or hands it to the system share sheet. */
export function ShareLinkButtons({link, title, message}: Props) {
  const {sharing} = useServices();

  function openShareSheet() {
    sharing
      .shareLink({title, message, url: link})
      .catch(() => showToast(translate('share.sheetFailed'), 'error'));
  }

  return (
    <View style={styles.row}>
      <Button
        label={translate('share.copy')}
        icon={Link}
        variant="secondary"
        onPress={() => copyLink(link)}
        style={styles.button}
      />
      <Button
        label={translate('share.send')}
        icon={Share}
        onPress={openShareSheet}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
