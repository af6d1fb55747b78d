export * from './calendar.schema';
export * from './days';
export * from './localTime';
export * from './seasons';
