import { strToU8, Zip, ZipDeflate } from 'fflate';

type Chunk = string | Uint8Array;

export interface ZipEntry {
  name: string;
  content: Chunk | AsyncIterable<Chunk>;
}

/** Compresses entries as they are read, so that an archive is never held whole. */
export async function* zipStream(entries: AsyncIterable<ZipEntry>) {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  for await (const { name, content } of entries) {
    const file = new ZipDeflate(name, { level: 3 });
    zip.add(file);
    const isWhole = typeof content === 'string' || content instanceof Uint8Array;
    for await (const chunk of isWhole ? [content] : content) {
      file.push(typeof chunk === 'string' ? strToU8(chunk) : chunk);
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
