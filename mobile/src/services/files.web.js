import * as DocumentPicker from 'expo-document-picker';

const MIME_TYPES = { csv: 'text/csv;charset=utf-8', json: 'application/json' };

export async function shareFile(userId, name, kind, text) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: MIME_TYPES[kind] }));
  link.download = `${name}.${kind}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

// Downloads belong to the browser, so the app holds no exported files.
export function removeExports() {}

export async function pickFileText(checkSize) {
  const { assets } = await DocumentPicker.getDocumentAsync({ base64: false });
  if (!assets) return null;
  checkSize(assets[0].file.size);
  return assets[0].file.text();
}
