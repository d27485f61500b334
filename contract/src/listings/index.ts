export * from './giftColumns';
export * from './gifts';
export * from './importReport';
export * from './municipalities';
