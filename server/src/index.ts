export type { RunningServer } from './app';
export { startServer, type ServerOptions } from './startServer';
