export * from './identifyResult.schema';
