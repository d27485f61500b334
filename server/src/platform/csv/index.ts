export * from './cells';
export * from './readTable';
export * from './writeCsv';
