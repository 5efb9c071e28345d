import type {MountTab} from './tabs';

export const mountMoments: MountTab = () => ({});
