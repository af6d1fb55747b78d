export * from './apiError.schema';
export * from './validationMessage';
