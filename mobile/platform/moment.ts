import type { Moment } from './ports';

export const moment = (): Moment => ({ wall: Date.now(), steady: performance.now() });
