export * from './calls';
export * from './outcome';
