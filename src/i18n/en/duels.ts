export const duels = {};
