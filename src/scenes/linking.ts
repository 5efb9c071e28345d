import type {LinkingOptions} from '@react-navigation/native';

import type {RootStackParamList} from './routes';

export function createLinking(
  serverUrl: string,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['twodown://', serverUrl],
    config: {
      initialRouteName: 'Home',
      screens: {Home: '', OpenLink: 'r/:code', DuelJoin: 'd/:code?'},
    },
  };
}
