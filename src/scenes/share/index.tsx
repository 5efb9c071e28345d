import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {CodeCard} from 'components/CodeCard';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {LoadingState} from 'components/LoadingState';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import {ShareLinkButtons} from 'features/codes/ShareLinkButtons';
import {translate} from 'i18n';
import {useReturnHome} from 'scenes/round/useReturnHome';
import type {SceneProps} from 'scenes/routes';

import {MemberList} from './MemberList';
import {useShareViewModel, type Obstacle} from './useShareViewModel';

const JOIN_ROLES = ['player', 'viewer'] as const;
const OBSTACLE_ICONS = {offline: WifiOff, paused: CloudOff, missing: SearchX};

function NoCode({obstacle}: {obstacle: Obstacle}) {
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  return obstacle === 'pending' ? (
    <LoadingState message={translate('share.pending')} />
  ) : (
    <EmptyState
      icon={OBSTACLE_ICONS[obstacle]}
      title={translate(`share.obstacles.${obstacle}.title`)}
      message={translate(`share.obstacles.${obstacle}.message`)}>
      <Button
        label={translate(`share.obstacles.${obstacle}.action`)}
        onPress={
          obstacle === 'missing' ? returnHome : () => navigation.goBack()
        }
      />
    </EmptyState>
  );
}

export function ShareScene({route}: SceneProps<'Share'>) {
  const {round, invitation, obstacle, setJoinRole} = useShareViewModel(
    route.params.roundId,
  );
  const header = (
    <Header title={translate('share.title')} subtitle={round?.courseName} />
  );

  if (!round || !invitation) {
    return (
      <Screen header={header}>
        <NoCode obstacle={obstacle} />
      </Screen>
    );
  }

  const {code, link} = invitation;
  const {courseName} = round;
  return (
    <Screen
      header={header}
      footer={
        <ShareLinkButtons
          link={link}
          title={courseName}
          message={translate('share.message', {courseName, code})}
        />
      }>
      <CodeCard code={code} link={link} caption={translate('share.caption')} />
      {round.role === 'host' && (
        <>
          <Card title={translate('share.access')}>
            <SegmentedControl
              label={translate('share.access')}
              options={JOIN_ROLES.map(value => ({
                value,
                label: translate(`share.joinRoles.${value}`),
              }))}
              value={round.joinRole}
              onChange={setJoinRole}
            />
            <Text variant="caption" color="textSecondary">
              {translate(`share.joinRoleHints.${round.joinRole}`)}
            </Text>
          </Card>
          <MemberList round={round} />
        </>
      )}
    </Screen>
  );
}
