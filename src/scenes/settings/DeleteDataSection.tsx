import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {showToast} from 'components/Toast';
import {getErrorText} from 'data/api/errorText';
import {deleteMyData} from 'data/redux/deleteMyData';
import {useAppDispatch} from 'data/redux/hooks';
import {translate} from 'i18n';

export function DeleteDataSection() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isConfirming, setConfirming] = useState(false);
  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: () => dispatch(deleteMyData()),
    onSuccess: () => {
      navigation.reset({routes: [{name: 'Home'}]});
      showToast(translate('settings.deleteData.done'));
    },
  });

  function cancelDeletion() {
    reset();
    setConfirming(false);
  }

  return (
    <Card>
      <ListRow
        title={translate('settings.deleteData.action')}
        titleColor="accentText"
        subtitle={translate('settings.deleteData.hint')}
        leading={<IconTile icon={Trash} tone="accent" />}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate('settings.deleteData.title')}
        message={translate('settings.deleteData.message')}
        confirmLabel={translate('settings.deleteData.confirm')}
        isLoading={isPending}
        error={
          error
            ? translate('settings.deleteData.failed', {
                reason: getErrorText(error),
              })
            : undefined
        }
        onConfirm={() => mutate()}
        onCancel={cancelDeletion}
      />
    </Card>
  );
}
