import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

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

// The text of a file that she chooses, or null. `checkSize` may refuse it before it is read.
export async function pickFileText(checkSize) {
  const { assets } = await DocumentPicker.getDocumentAsync();
  if (!assets) return null;
  const cachedCopy = new File(assets[0].uri);
  try {
    checkSize(cachedCopy.size);
    return await cachedCopy.text();
  } finally {
    cachedCopy.delete();
  }
}
