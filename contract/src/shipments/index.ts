export * from './attention';
export * from './deliveries';
export * from './desk';
export * from './files';
export * from './parcel';
export * from './vocabulary';
