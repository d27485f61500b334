export * from './announcements';
export * from './inbox';
export * from './pushes';
