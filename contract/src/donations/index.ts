export * from './card';
export * from './cardPages';
export * from './donating';
export * from './donation';
export * from './operator';
export * from './residence';
export * from './states';
