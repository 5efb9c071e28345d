import {formatPlural} from 'features/match/plural';
import {watch as watchStrings} from 'i18n/en/watch';

import {isAuthorBlocked, setAuthorBlocked} from './blockedAuthors';
import {createButton, type Child} from './dom';

/** Offers to unblock the blocked authors of `posts`, if there are any. */
export function createUnblockButton(posts: {authorId: string}[]): Child {
  const authorIds = new Set(
    posts.map(({authorId}) => authorId).filter(isAuthorBlocked),
  );
  return (
    authorIds.size > 0 &&
    createButton(
      formatPlural(watchStrings.unblock, authorIds.size),
      'button compact',
      () => authorIds.forEach(authorId => setAuthorBlocked(authorId, false)),
    )
  );
}
