import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {translate} from 'i18n';

import {useStyles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  /** Replaces the default of going back one screen. */
  onBack?: () => void;
  /** Controls at the right end. */
  children?: ReactNode;
};

export function Header({title, subtitle, onBack, children}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={translate('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
