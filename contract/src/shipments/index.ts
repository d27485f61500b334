export * from './attention';
export * from './deliveries';
export * from './deliveryDay';
export * from './desk';
export * from './files';
export * from './parcel';
export * from './vocabulary';
