import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import {memo, useState} from 'react';

import {Header} from 'components/Header';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';

import {RoundMenu} from './RoundMenu';
import {useStyles} from './styles';

type Props = {
  roundId: string;
  title: string;
  subtitle: string;
  /** Null until the round first reaches the server. */
  code: string | null;
};

export const RoundHeader = memo(function RoundHeaderView({
  roundId,
  title,
  subtitle,
  code,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isMenuOpen, setMenuOpen] = useState(false);
  return (
    <Header title={title} subtitle={subtitle}>
      <Touchable
        aria-label={
          code ? translate('round.shareCode', {code}) : translate('round.share')
        }
        hitSlop={5}
        onPress={() => navigation.navigate('Share', {roundId})}
        style={styles.share}>
        <Icon icon={Share} size={15} />
        <Text variant="label" style={code !== null && styles.code}>
          {code ?? translate('round.share')}
        </Text>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={translate('round.menu.open')}
        onPress={() => setMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && <RoundMenu onClose={() => setMenuOpen(false)} />}
    </Header>
  );
});
