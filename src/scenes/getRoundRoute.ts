import type {Role} from 'data/api/types';

/** The route that shows a round to a member with `role`. A non-member is a viewer. */
export function getRoundRoute(roundId: string, role: Role = 'viewer') {
  const name = role === 'viewer' ? 'Viewer' : 'Round';
  return {name, params: {roundId}} as const;
}
