export type { RunningServer } from './app';
export { backup } from './operator/backup';
export { restore } from './operator/restore';
export { startServer, type ServerOptions } from './startServer';
