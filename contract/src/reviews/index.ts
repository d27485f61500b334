export * from './favourites';
export * from './review';
