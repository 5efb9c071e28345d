import {getErrorText} from 'data/api/errorText';
import {useDuelLookup} from 'data/duels';
import {findCode} from 'features/codes/parseCode';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/routes';

import {CodeForm} from './CodeForm';
import {FullDuel} from './FullDuel';
import {Invitation} from './Invitation';

/** The `code` parameter is the code to look up, from the form or as a link spelled it. */
export function DuelJoinScene({navigation, route}: SceneProps<'DuelJoin'>) {
  const {code: codeText, roundId} = route.params ?? {};
  const code = findCode(codeText ?? '');
  const lookup = useDuelLookup(code);
  const duel = lookup.data;
  const clearCode = () => navigation.setParams({code: undefined});

  if (!duel) {
    const failure = lookup.error ? getErrorText(lookup.error) : undefined;
    const isNotFound = duel === null || code === undefined;
    return (
      <CodeForm
        submittedCode={code ?? codeText}
        isLoading={lookup.isFetching}
        lookupError={isNotFound ? translate('errors.duel_not_found') : failure}
        onSubmit={typedCode =>
          typedCode === code
            ? lookup.refetch()
            : navigation.setParams({code: typedCode})
        }
      />
    );
  }
  return duel.status === 'open' ? (
    <Invitation
      duel={duel}
      roundId={roundId}
      onRefusal={() => lookup.refetch()}
    />
  ) : (
    <FullDuel duel={duel} roundId={roundId} onChangeCode={clearCode} />
  );
}
