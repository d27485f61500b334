export * from './amounts';
export * from './dashboard';
export * from './outsideDonations';
export * from './plans';
export * from './simulation';
export * from './tasks';
export * from './warnings';
export * from './years';
