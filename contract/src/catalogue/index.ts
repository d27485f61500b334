export * from './gifts';
export * from './municipalities';
export * from './pictures';
export * from './search';
export * from './shipping';
export * from './shipWindowText';
