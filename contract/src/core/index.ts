export * from './endpoint';
export * from './fields';
export * from './issues';
export * from './japanTime';
export * from './language';
export * from './money';
export * from './prefectures';
export * from './replies';
