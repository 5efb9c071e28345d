export const live = {badge: 'LIVE'};
