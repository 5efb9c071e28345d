import {
  StackActions,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {hasErrorCode} from 'data/api/ApiError';
import {getErrorText} from 'data/api/errorText';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectActiveRounds, watchRound} from 'data/redux/rounds';
import {findCode} from 'features/codes/parseCode';
import {getRoundRoute} from 'scenes/getRoundRoute';

function isRouteOfRound(
  route: Route<string> | undefined,
  roundId: string,
): boolean {
  return (
    (route?.name === 'Round' || route?.name === 'Viewer') &&
    route.params !== undefined &&
    'roundId' in route.params &&
    route.params.roundId === roundId
  );
}

export function useOpenLinkViewModel(linkedCode: string) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const code = findCode(linkedCode);

  // A round in play on this phone opens without a connection.
  const storedRound = useAppSelector(state =>
    selectActiveRounds(state).find(round => round.code === code),
  );
  const {data, error, isFetching, refetch} = useQuery({
    queryKey: ['link', code],
    queryFn:
      code && !storedRound ? () => dispatch(watchRound(code)) : skipToken,
    gcTime: 0,
    retry: false,
  });

  const round = storedRound ?? data;
  const roundId = round?.id;
  const role = round?.membership?.role;
  useEffect(() => {
    if (!roundId) {
      return;
    }
    const {name, params} = getRoundRoute(roundId, role);
    const interruptedRoute = navigation.getState()?.routes.at(-2);
    if (isRouteOfRound(interruptedRoute, roundId)) {
      navigation.goBack();
    } else {
      // Replacing keeps the scene that the link interrupted, with its unsaved input.
      navigation.dispatch(StackActions.replace(name, params));
    }
  }, [navigation, roundId, role]);

  return {
    code,
    isNotFound: !code || hasErrorCode(error, 'round_not_found'),
    failureText: error && !isFetching ? getErrorText(error) : undefined,
    retry: () => refetch(),
  };
}
