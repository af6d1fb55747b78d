export * from './account.schema';
export * from './signIn.schema';
