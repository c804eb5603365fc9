import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const KINDS = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

const exportsOf = (userId) => new Directory(Paths.cache, 'exports', userId);

// The share sheet resolves on cancel too, so callers cannot say that the file was kept.
export async function shareFile(userId, name, kind, text) {
  const file = new File(exportsOf(userId), `${name}.${kind}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await Sharing.shareAsync(file.uri, KINDS[kind]);
}

export function removeExports(userId) {
  const folder = exportsOf(userId);
  if (folder.exists) folder.delete();
}

// iOS always hands over a copy, which Expo Go can read only from the cache. Android would copy a
// file of any size, to a folder that Expo Go cannot read, so there the app reads her own file.
const PICKS_A_COPY = Platform.OS === 'ios';

// The text of a file that she chooses, or null. `checkSize` may refuse it before it is read.
export async function pickFileText(checkSize) {
  const { assets } = await DocumentPicker.getDocumentAsync({ copyToCacheDirectory: PICKS_A_COPY });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  try {
    checkSize(file.size);
    return await file.text();
  } finally {
    // Anything but a copy is her real backup, and Android would let the app delete it.
    if (PICKS_A_COPY) file.delete();
  }
}
