import type { Scenes } from './stage';

export const addresses: Scenes = () => ({});
