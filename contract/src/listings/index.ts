export * from './importReport';
