export { ApiError } from './ApiError';
export * from './hooks';
export * from './http';
export * from './queryClient';
export * from './session';
