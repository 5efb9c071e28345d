import {memo} from 'react';
import {View} from 'react-native';

import {Avatar} from 'components/Avatar';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {getErrorCodeText} from 'data/api/errorText';
import type {ChatItem} from 'data/redux/chat';
import {translate} from 'i18n';
import {formatTime} from 'utils/dates';

import {useStyles} from './styles';

type Props = {
  item: ChatItem;
  isOffline: boolean;
  /** Whether the message before it has another author. */
  isFirstOfAuthor: boolean;
  onSelect: (item: ChatItem) => void;
};

function formatStatus(
  {status, errorCode, sentAt}: ChatItem,
  isOffline: boolean,
): string {
  if (errorCode) {
    return translate('chat.failed', {reason: getErrorCodeText(errorCode)});
  }
  if (status === 'pending') {
    return translate(isOffline ? 'chat.waiting' : 'chat.pending');
  }
  return formatTime(sentAt);
}

export const MessageRow = memo(function MessageRowView({
  item,
  isOffline,
  isFirstOfAuthor,
  onSelect,
}: Props) {
  const styles = useStyles();
  const {authorName, text, isOwn, isFromHost} = item;
  const isFailed = item.status === 'failed';
  const showsAuthor = isFirstOfAuthor && !isOwn;
  const status = formatStatus(item, isOffline);
  const name = isOwn ? translate('chat.you') : authorName;
  return (
    <View
      style={[
        styles.row,
        isOwn && styles.ownRow,
        showsAuthor && styles.firstRow,
      ]}>
      {!isOwn && (
        <View style={styles.avatar}>
          {showsAuthor && <Avatar name={authorName} />}
        </View>
      )}
      <Touchable
        aria-label={translate('chat.spokenMessage', {name, text, status})}
        onPress={() => onSelect(item)}
        style={[
          styles.bubble,
          isOwn && styles.ownBubble,
          isFailed && styles.failedBubble,
        ]}>
        {showsAuthor && (
          <Text variant="label" color="gold" numberOfLines={1}>
            {authorName}
            {isFromHost && (
              <Text
                variant="caption"
                color="textSecondary">{` · ${translate('chat.host')}`}</Text>
            )}
          </Text>
        )}
        <Text>{text}</Text>
        <Text
          variant="micro"
          color={isFailed ? 'accentText' : 'textSecondary'}
          align="right">
          {status}
        </Text>
      </Touchable>
    </View>
  );
});
