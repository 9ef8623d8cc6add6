import type { Clock } from './types';

export const deviceClock: Clock = { getNowMs: () => Date.now() };
