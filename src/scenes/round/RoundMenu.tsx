import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {Divider} from 'components/Divider';
import {IconTile} from 'components/IconTile';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {Switch} from 'components/Switch';
import {useAppDispatch} from 'data/redux/hooks';
import {setThemeName} from 'data/redux/preferencesSlice';
import {deleteRound, removeRound} from 'data/redux/rounds';
import {useLoadedRound} from 'features/scoring/RoundProvider';
import {translate} from 'i18n';
import {useTheme} from 'theme';

import {useFinishRound} from './finish/FinishProvider';
import {useReturnHome} from './useReturnHome';

type MenuItem = 'edit' | 'finish' | 'joinAsPlayer' | 'howItWorks';

export function RoundMenu({onClose}: {onClose: () => void}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const theme = useTheme();
  const returnHome = useReturnHome();
  const requestFinish = useFinishRound();
  const {
    id: roundId,
    code,
    role,
    status,
    joinRole,
    duel,
  } = useLoadedRound().round;
  const [isConfirming, setConfirming] = useState(false);
  const isHost = role === 'host';
  const isActive = status === 'active';
  const exit = isHost ? 'delete' : 'leave';

  function exitRound() {
    onClose();
    returnHome();
    void dispatch(isHost ? deleteRound(roundId) : removeRound(roundId));
  }

  function renderItem(item: MenuItem, icon: LucideIcon, action: () => void) {
    return (
      <ListRow
        title={translate(`round.menu.${item}`)}
        subtitle={translate(`round.menu.${item}Hint`)}
        leading={<IconTile icon={icon} tone="neutral" />}
        onPress={() => {
          onClose();
          action();
        }}
      />
    );
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirming}
        title={translate('round.menu.title')}
        onClose={onClose}>
        {isHost && isActive && (
          <>
            {renderItem('edit', Pencil, () =>
              navigation.navigate('EditRound', {roundId}),
            )}
            {renderItem('finish', Flag, requestFinish)}
          </>
        )}
        {role === 'viewer' &&
          isActive &&
          joinRole === 'player' &&
          code !== null &&
          renderItem('joinAsPlayer', UserPlus, () =>
            navigation.navigate('Join', {code}),
          )}
        {renderItem('howItWorks', BookOpen, () =>
          navigation.navigate('HowItWorks'),
        )}
        <ListRow
          title={translate('round.menu.sunlight')}
          subtitle={translate('round.menu.sunlightHint')}
          leading={<IconTile icon={Sun} />}>
          <Switch
            label={translate('round.menu.sunlight')}
            value={theme.name === 'sunlight'}
            onChange={isOn =>
              dispatch(setThemeName(isOn ? 'sunlight' : 'dark'))
            }
          />
        </ListRow>
        <Divider />
        <ListRow
          title={translate(`round.menu.${exit}`)}
          titleColor="accentText"
          leading={<IconTile icon={isHost ? Trash : LogOut} tone="accent" />}
          onPress={() => setConfirming(true)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirming}
        title={translate(`round.menu.${exit}Title`)}
        message={[
          translate(`round.menu.${exit}Message`),
          isHost && duel && translate('duels.deleteWarning'),
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel={translate(`round.menu.${exit}`)}
        onConfirm={exitRound}
        onCancel={onClose}
      />
    </>
  );
}
