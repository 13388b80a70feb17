export { measureAlignment } from './measureAlignment';
export { ALIGNMENT_LONG_EDGE } from './pyramid';
export type { Alignment, GreyImage } from './types';
