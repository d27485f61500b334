export * from './deliveries';
export * from './parcel';
export * from './vocabulary';
