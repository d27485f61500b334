import { removeSharedFiles } from './sharing';

export function setUpPlatform(): void {
  removeSharedFiles();
}
