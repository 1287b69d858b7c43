import type { Context } from '../../platform/context';
import type { FileStore } from '../../platform/files';

export interface VaultContext extends Context {
  fileStore: FileStore;
}
