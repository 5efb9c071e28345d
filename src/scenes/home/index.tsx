import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flag from 'lucide-react-native/icons/flag';
import LogIn from 'lucide-react-native/icons/log-in';
import Settings from 'lucide-react-native/icons/settings';
import Swords from 'lucide-react-native/icons/swords';
import {FlatList, View} from 'react-native';

import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Logo} from 'components/Logo';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {AttentionBanner} from 'features/sync/AttentionBanner';
import {SyncBanner} from 'features/sync/SyncBanner';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {ActiveRoundCard} from './ActiveRoundCard';
import {NoRounds} from './NoRounds';
import {PastRoundRow} from './PastRoundRow';
import {useStyles} from './styles';
import {useHomeViewModel, type HomeItem} from './useHomeViewModel';

export function HomeScene({navigation}: SceneProps<'Home'>) {
  const styles = useStyles();
  const {items, openRound} = useHomeViewModel();
  const openNewRound = () => navigation.navigate('NewRound');

  function renderItem({item}: {item: HomeItem}) {
    switch (item.kind) {
      case 'heading':
        return (
          <Text
            role="heading"
            variant="overline"
            color="textSecondary"
            style={styles.heading}>
            {item.title}
          </Text>
        );
      case 'active':
        return <ActiveRoundCard roundId={item.roundId} onOpen={openRound} />;
      case 'past':
        return (
          <PastRoundRow
            round={item.round}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onOpen={openRound}
          />
        );
    }
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <View style={styles.header}>
          <Logo />
          <Text role="heading" variant="title" style={styles.appName}>
            {translate('common.appName')}
          </Text>
          <IconButton
            icon={CircleQuestionMark}
            color="textSecondary"
            label={translate('howItWorks.title')}
            onPress={() => navigation.navigate('HowItWorks')}
          />
          <IconButton
            icon={Settings}
            color="textSecondary"
            label={translate('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      }
      footer={
        <>
          <View style={styles.actions}>
            <Button
              label={translate('home.joinRound')}
              icon={LogIn}
              variant="secondary"
              onPress={() => navigation.navigate('Join')}
              style={styles.fill}
            />
            <Button
              label={translate('home.duels')}
              icon={Swords}
              variant="secondary"
              onPress={() => navigation.navigate('Duels')}
              style={styles.fill}
            />
          </View>
          <Button
            label={translate('home.newRound')}
            icon={Flag}
            onPress={openNewRound}
          />
        </>
      }>
      <SyncBanner style={styles.banner} />
      <AttentionBanner onOpen={openRound} style={styles.banner} />
      <FlatList
        data={items}
        renderItem={renderItem}
        ListEmptyComponent={<NoRounds onStart={openNewRound} />}
        initialNumToRender={10}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
