import {zodResolver} from '@hookform/resolvers/zod';
import Swords from 'lucide-react-native/icons/swords';
import {useController, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CodeField} from 'components/CodeField';
import {Header} from 'components/Header';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {codeSchema} from 'features/codes/codeSchema';
import {findCode} from 'features/codes/parseCode';
import {ConnectionNotice} from 'features/duels';
import {translate} from 'i18n';
import {toTextFieldProps} from 'utils/forms';

const formSchema = z.object({code: codeSchema});

type Props = {
  submittedCode: string | undefined;
  isLoading: boolean;
  /** Why `submittedCode` led to no duel. */
  lookupError: string | undefined;
  onSubmit: (code: string) => void;
};

export function CodeForm({
  submittedCode,
  isLoading,
  lookupError,
  onSubmit,
}: Props) {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {code: submittedCode ?? ''},
  });
  const field = toTextFieldProps(useController({control, name: 'code'}));
  const isUnchanged = (findCode(field.value) ?? field.value) === submittedCode;
  const submitForm = handleSubmit(({code: {code}}) => {
    Keyboard.dismiss();
    onSubmit(code);
  });

  return (
    <Screen
      header={<Header title={translate('duels.join')} />}
      footer={
        <>
          <ConnectionNotice />
          <Button
            label={translate('duels.invitation.find')}
            isLoading={isLoading}
            onPress={() => submitForm()}
          />
        </>
      }>
      <Card>
        <CodeField
          {...field}
          label={translate('duels.invitation.codeLabel')}
          hint={translate('duels.invitation.codeHint')}
          error={
            field.error ?? (isUnchanged && !isLoading ? lookupError : undefined)
          }
          autoFocus={submittedCode === undefined}
          returnKeyType="search"
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <Card>
        <ListRow
          title={translate('duels.invitation.previewTitle')}
          subtitle={translate('duels.invitation.previewHint')}
          leading={<IconTile icon={Swords} />}
        />
      </Card>
    </Screen>
  );
}
