export * from './reminderPlan';
