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

/** With Metro's inline requires, `getComponent` loads a scene's code when it first opens. */
export function Screens() {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Home" getComponent={() => HomeScene} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScene} />
      <Stack.Screen name="HowItWorks" getComponent={() => HowItWorksScene} />
      <Stack.Screen name="NewRound" getComponent={() => NewRoundScene} />
      <Stack.Screen name="EditRound" getComponent={() => EditRoundScene} />
      <Stack.Screen name="Round" getComponent={() => RoundScene} />
      <Stack.Screen name="Viewer" getComponent={() => ViewerScene} />
      <Stack.Screen name="Settlement" getComponent={() => SettlementScene} />
      <Stack.Screen name="Share" getComponent={() => ShareScene} />
      <Stack.Screen name="Join" getComponent={() => JoinScene} />
      <Stack.Screen name="OpenLink" getComponent={() => OpenLinkScene} />
      <Stack.Screen name="Duels" getComponent={() => DuelsScene} />
      <Stack.Screen name="DuelCreate" getComponent={() => DuelCreateScene} />
      <Stack.Screen name="DuelJoin" getComponent={() => DuelJoinScene} />
      <Stack.Group
        screenOptions={{animation: 'slide_from_bottom', gestureEnabled: false}}>
        <Stack.Screen
          name="MomentRecorder"
          getComponent={() => MomentRecorderScene}
        />
        <Stack.Screen name="GoLive" getComponent={() => GoLiveScene} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScene} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
