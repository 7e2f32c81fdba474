import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { LocalFile, PickedFile } from './file-types';

export async function saveFile({ name, type, bytes }: LocalFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Takes media types. Null when the user cancels. */
export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const [asset] = (await getDocumentAsync({ type: types })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, base64: () => file.base64() };
}
