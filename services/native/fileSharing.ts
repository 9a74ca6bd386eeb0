import { Platform } from 'react-native';
import type { FS } from 'react-native-blob-util';
import type Share from 'react-native-share';
import type { FileSharing } from '../device';

// The picker names its copies with a UUID. On Android it also leaves one that it does not report.
const PICKED_PHOTO = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}\.\w+$/i;

export function createFileSharing(fs: FS, openShareSheet: typeof Share.open): FileSharing {
  // Of the app's folders, react-native-share's FileProvider exposes only the cache.
  const outgoingFolder = `${fs.dirs.CacheDir}/outgoing`;
  const pickerFolder =
    Platform.OS === 'ios' ? fs.dirs.DocumentDir.replace(/Documents$/, 'tmp') : fs.dirs.CacheDir;

  const namesIn = async (folder: string) => ((await fs.exists(folder)) ? fs.ls(folder) : []);

  return {
    async share({ name, mimeType, content, encoding }) {
      const path = `${outgoingFolder}/${name}`;
      await fs.writeFile(path, content, encoding);
      // The file stays: on Android the chosen app reads it after this resolves.
      await openShareSheet({
        url: encodeURI(`file://${path}`),
        type: mimeType,
        failOnCancel: false,
      });
    },

    async removeWrittenFiles() {
      const outgoing = await namesIn(outgoingFolder);
      const picked = (await namesIn(pickerFolder)).filter(name => PICKED_PHOTO.test(name));
      await Promise.all([
        ...outgoing.map(name => fs.unlink(`${outgoingFolder}/${name}`)),
        ...picked.map(name => fs.unlink(`${pickerFolder}/${name}`)),
      ]);
    },
  };
}
