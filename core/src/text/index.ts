export * from './userText';
