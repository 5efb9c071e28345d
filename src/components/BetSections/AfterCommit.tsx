import {useLayoutEffect, useState, type ReactElement} from 'react';

/**
 * Updates `children` synchronously after the parent's commit, and so never in a
 * render that React may discard. FlashList mutates its state while rendering,
 * and throws on the next scroll if a deferred render with other data is discarded.
 */
export function AfterCommit({children}: {children: ReactElement}) {
  const [committedChildren, setCommittedChildren] = useState(children);
  useLayoutEffect(() => setCommittedChildren(children), [children]);
  return committedChildren;
}
