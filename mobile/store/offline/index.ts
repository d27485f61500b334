import { useAppSelector } from '../hooks';
import { selectOffline } from './connectionSlice';

export { defineWantedValues } from './wantedValues';

/** True without a network, and while the server cannot be reached. */
export const useOffline = (): boolean => useAppSelector(selectOffline);
