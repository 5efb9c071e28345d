import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {DuelCreateScene} from './duel-create';
import {DuelJoinScene} from './duel-join';
import {DuelsScene} from './duels';
import {EditRoundScene} from './edit-round';
import {GoLiveScene} from './go-live';
import {HomeScene} from './home';
import {HowItWorksScene} from './how-it-works';
import {JoinScene} from './join';
import {MomentRecorderScene} from './moment-recorder';
import {NewRoundScene} from './new-round';
import {OpenLinkScene} from './open-link';
import {PaywallScene} from './paywall';
import {RoundScene} from './round';
import {SettingsScene} from './settings';
import {SettlementScene} from './settlement';
import {ShareScene} from './share';
import {ViewerScene} from './viewer';
import type {RootStackParamList} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function Screens() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" component={HomeScene} />
      <Stack.Screen name="Settings" component={SettingsScene} />
      <Stack.Screen name="HowItWorks" component={HowItWorksScene} />
      <Stack.Screen name="NewRound" component={NewRoundScene} />
      <Stack.Screen name="EditRound" component={EditRoundScene} />
      <Stack.Screen name="Round" component={RoundScene} />
      <Stack.Screen name="Viewer" component={ViewerScene} />
      <Stack.Screen name="Settlement" component={SettlementScene} />
      <Stack.Screen name="Share" component={ShareScene} />
      <Stack.Screen name="Join" component={JoinScene} />
      <Stack.Screen name="OpenLink" component={OpenLinkScene} />
      <Stack.Screen name="Duels" component={DuelsScene} />
      <Stack.Screen name="DuelCreate" component={DuelCreateScene} />
      <Stack.Screen name="DuelJoin" component={DuelJoinScene} />
      <Stack.Group
        screenOptions={{animation: 'slide_from_bottom', gestureEnabled: false}}>
        <Stack.Screen name="MomentRecorder" component={MomentRecorderScene} />
        <Stack.Screen name="GoLive" component={GoLiveScene} />
        <Stack.Screen name="Paywall" component={PaywallScene} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
