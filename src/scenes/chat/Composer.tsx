import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import {useState} from 'react';
import {View} from 'react-native';

import {IconButton} from 'components/IconButton';
import {TextField} from 'components/TextField';
import {
  countRemainingCharacters,
  getNameError,
  getTextError,
  normalizeMessage,
} from 'features/chat/draft';
import {translate} from 'i18n';
import {normalizeName} from 'utils/names';

import {useStyles} from './styles';

/** The counter shows once this few characters remain. */
const COUNTER_THRESHOLD = 50;

type Props = {
  /** Empty until the user has given a name, which the composer then asks for. */
  authorName: string;
  /** The name field's first value. */
  suggestedName: string;
  onSend: (authorName: string, text: string) => void;
};

export function Composer({authorName, suggestedName, onSend}: Props) {
  const styles = useStyles();
  const [text, setText] = useState('');
  const [typedName, setTypedName] = useState(suggestedName);
  const [nameError, setNameError] = useState<string>();
  const textError = getTextError(text);
  const remainingCount = countRemainingCharacters(text);
  const message = normalizeMessage(text);
  const canSend = message !== '' && !textError;

  function submitMessage() {
    const name = authorName || normalizeName(typedName);
    const error = getNameError(name);
    setNameError(error);
    if (canSend && !error) {
      onSend(name, message);
      setText('');
    }
  }

  return (
    <>
      {!authorName && (
        <TextField
          label={translate('chat.name')}
          autoCapitalize="words"
          autoComplete="given-name"
          value={typedName}
          error={nameError}
          onChangeText={setTypedName}
        />
      )}
      <View style={styles.composer}>
        <TextField
          isLabelHidden
          label={translate('chat.message')}
          placeholder={translate('chat.message')}
          enterKeyHint="send"
          submitBehavior="submit"
          value={text}
          error={textError}
          hint={
            remainingCount <= COUNTER_THRESHOLD
              ? translate('chat.remaining', {count: remainingCount})
              : undefined
          }
          onChangeText={setText}
          onSubmitEditing={submitMessage}
          containerStyle={styles.messageField}
        />
        <IconButton
          icon={SendHorizontal}
          variant="accent"
          label={translate('chat.send')}
          isDisabled={!canSend}
          onPress={submitMessage}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}
