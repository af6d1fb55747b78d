export * from './photoLimits';
export * from './plantTraits';
