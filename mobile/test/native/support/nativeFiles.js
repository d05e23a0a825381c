// expo-file-system's own stand-in for its native side: a file system in memory. The package does
// not export it, so it is reached by its path.
import {
  __resetMockFileSystem,
  appleSharedContainers,
} from '../../../../node_modules/expo-file-system/mocks/FileSystem';

appleSharedContainers['group.app.babylog'] = 'file:///mock/group/';

export const eraseFiles = __resetMockFileSystem;
