export * from './campaign';
export * from './points';
