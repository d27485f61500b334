export * from './operators';
export * from './service';
