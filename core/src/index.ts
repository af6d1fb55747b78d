export * from './calendar';
export * from './identification';
export * from './plant';
export * from './records';
export * from './text';
