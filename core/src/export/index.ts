export * from './exportNames';
export * from './jpeg';
export * from './judgeExport';
