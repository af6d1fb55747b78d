export * from './media.schema';
export * from './mergeRule';
export * from './sync.schema';
export * from './syncPage';
export * from './syncRecord';
