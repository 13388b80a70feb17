export * from './advice';
export * from './areas';
export * from './chips';
export * from './frame';
export * from './level';
export * from './marks';
