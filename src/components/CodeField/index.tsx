import Clipboard from '@react-native-clipboard/clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ComponentProps} from 'react';

import {IconButton} from 'components/IconButton';
import {TextField} from 'components/TextField';
import {parseCode} from 'features/codes/parseCode';
import {translate} from 'i18n';

import {useStyles} from './styles';

/** The longest text that is still a typed code, such as "K7P - X4M". */
const MAX_TYPED_LENGTH = 9;

type Props = Partial<ComponentProps<typeof TextField>> & {
  value: string;
  onChangeText: (text: string) => void;
};

/** A large field for a round or duel code. A pasted link or message shrinks to its code. */
export function CodeField({value, onChangeText, ...fieldProps}: Props) {
  const styles = useStyles();

  function changeText(text: string) {
    const parsedCode = parseCode(text);
    const isPasted = text.length > MAX_TYPED_LENGTH && 'code' in parsedCode;
    onChangeText(isPasted ? parsedCode.code : text);
  }

  async function pasteClipboard() {
    const text = await Clipboard.getString();
    if (text !== '') {
      changeText(text);
    }
  }

  return (
    <TextField
      label={translate('join.code')}
      placeholder="······"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...fieldProps}
      value={value}
      onChangeText={changeText}
      style={styles.input}
      suffix={
        <IconButton
          icon={ClipboardPaste}
          color="textSecondary"
          label={translate('join.paste')}
          onPress={pasteClipboard}
        />
      }
    />
  );
}
