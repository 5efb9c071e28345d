import {FlatList} from 'react-native';

import {Header} from 'components/Header';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {ConnectionNotice, DuelIntro, StartDuelButtons} from 'features/duels';
import {translate} from 'i18n';

import {DuelRow} from './DuelRow';
import {useStyles} from './styles';
import {useDuelsViewModel} from './useDuelsViewModel';

export function DuelsScene() {
  const styles = useStyles();
  const {isLoaded, entries} = useDuelsViewModel();
  const isEmpty = entries.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={<Header title={translate('duels.title')} />}
      footer={
        <>
          <ConnectionNotice />
          <StartDuelButtons />
        </>
      }>
      {isEmpty && (isLoaded ? <DuelIntro /> : <LoadingState />)}
      {!isEmpty && (
        <FlatList
          data={entries}
          keyExtractor={entry => entry.roundId}
          renderItem={({item}) => <DuelRow {...item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}
