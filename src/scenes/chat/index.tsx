import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {FlatList, ScrollView, View} from 'react-native';

import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {LoadingState} from 'components/LoadingState';
import {useBottomPadding} from 'components/Screen/useBottomPadding';
import {translate} from 'i18n';

import {Composer} from './Composer';
import {MessageActions} from './MessageActions';
import {MessageRow} from './MessageRow';
import {useStyles} from './styles';
import {useChatViewModel} from './useChatViewModel';

function Placeholder({
  isLoaded,
  isOffline,
}: {
  isLoaded: boolean;
  isOffline: boolean;
}) {
  if (isLoaded) {
    return (
      <EmptyState
        icon={MessageCircle}
        title={translate('chat.emptyTitle')}
        message={translate('chat.emptyMessage')}
      />
    );
  }
  return isOffline ? (
    <EmptyState
      icon={WifiOff}
      title={translate('chat.unloadedTitle')}
      message={translate('chat.unloadedMessage')}
    />
  ) : (
    <LoadingState />
  );
}

export function ChatTab({
  roundId,
  isActive,
}: {
  roundId: string;
  isActive: boolean;
}) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const chat = useChatViewModel(roundId, isActive);
  return (
    <View style={styles.tab}>
      {chat.items.length === 0 ? (
        <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
          <Placeholder isLoaded={chat.isLoaded} isOffline={chat.isOffline} />
        </ScrollView>
      ) : (
        <FlatList
          inverted
          data={chat.items}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.history}
          renderItem={({item, index}) => (
            <MessageRow
              item={item}
              isOffline={chat.isOffline}
              isFirstOfAuthor={
                chat.items[index + 1]?.authorId !== item.authorId
              }
              onSelect={chat.selectItem}
            />
          )}
          ListFooterComponent={
            chat.hasOlder ? (
              <Button
                isCompact
                variant="secondary"
                label={translate('chat.loadOlder')}
                isLoading={chat.isLoadingOlder}
                onPress={chat.loadOlder}
                style={styles.olderButton}
              />
            ) : null
          }
        />
      )}
      <View style={[styles.footer, {paddingBottom}]}>
        {chat.isMuted ? (
          <Banner
            icon={MessageCircleOff}
            tone="neutral"
            message={translate('errors.muted')}
          />
        ) : (
          <Composer
            authorName={chat.authorName}
            suggestedName={chat.suggestedName}
            onSend={chat.sendMessage}
          />
        )}
      </View>
      {chat.selectedItem && (
        <MessageActions
          roundId={roundId}
          item={chat.selectedItem}
          onClose={chat.clearSelection}
        />
      )}
    </View>
  );
}
