import { getDocumentAsync } from 'expo-document-picker';

import type { LocalFile, PickedFile } from './file-types';

export async function saveFile({ name, type, bytes }: LocalFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

const readBase64 = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

export async function pickFile(types: string[]): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ type: types, base64: false })).assets?.[0]?.file;
  return file ? { name: file.name, size: file.size, base64: () => readBase64(file) } : null;
}
