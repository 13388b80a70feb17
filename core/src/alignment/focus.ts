import { bell } from './cellMap';
import type { Grid } from './grid';

/** Weights about the centre, from what is surely the subject out to the whole picture. */
export const focusOn = (cells: Grid) => ({
  core: bell(cells, 0.09),
  centre: bell(cells, 0.125),
  body: bell(cells, 0.22),
  frame: bell(cells, 0.35),
});

export type Focus = ReturnType<typeof focusOn>;
