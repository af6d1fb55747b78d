export * from './account';
export * from './api';
export * from './calendar';
export * from './identification';
export * from './plant';
export * from './records';
export * from './sync';
export * from './text';
