import {replaceEqualDeep} from '@tanstack/react-query';
import {memo, type FunctionComponent} from 'react';

/**
 * `memo` that compares plain objects and arrays by value. The engine rebuilds
 * its whole result on every score, so identity says nothing about what changed.
 */
export function memoByValue<Props extends object>(
  Component: FunctionComponent<Props>,
) {
  return memo(
    Component,
    (previous, next) => replaceEqualDeep(previous, next) === previous,
  );
}
