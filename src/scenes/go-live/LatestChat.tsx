import {View} from 'react-native';

import {Text} from 'components/Text';
import {selectChatItems} from 'data/redux/chat';
import {useAppSelector} from 'data/redux/hooks';

import {useStyles} from './styles';

const MESSAGE_COUNT = 2;

export function LatestChat({roundId}: {roundId: string}) {
  const styles = useStyles();
  const messages = useAppSelector(state => selectChatItems(state, roundId))
    .slice(0, MESSAGE_COUNT)
    .reverse();
  return (
    <View style={styles.chat}>
      {messages.map(({id, authorName, text}) => (
        <View key={id} style={styles.chatBubble}>
          <Text variant="caption" numberOfLines={2}>
            <Text variant="caption" color="gold">
              {authorName}
            </Text>{' '}
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
