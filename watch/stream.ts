import type {MountTab} from './tabs';

export const mountStream: MountTab = () => ({});
