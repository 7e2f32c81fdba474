export type DataNode = Record<string, unknown>;

export interface DataBlock {
  source: string;
  /** Undefined when the source is not JSON. */
  value: unknown;
}

const maxDepth = 12;

export const isNode = (value: unknown): value is DataNode =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : [value]);

/** Forgives what Google forgives: comment or CDATA wrappers, a last semicolon, line breaks in text. */
export function parseJsonLd(raw: string): DataBlock {
  const source = raw.trim();
  const start = source.search(/\{|\[(?!CDATA)(?<!CDATA\[)/);
  const body = source.replace(/\]\]>/g, '');
  const json = body.slice(start, Math.max(body.lastIndexOf('}'), body.lastIndexOf(']')) + 1);
  try {
    return { source, value: JSON.parse(json.replace(/[\n\r\t]/g, ' ')) };
  } catch {
    return { source, value: undefined };
  }
}

export const typesOf = (node: DataNode): string[] =>
  listOf(node['@type']).flatMap((type) =>
    typeof type === 'string' ? type.replace(/^(https?:\/\/schema\.org\/|schema:)/, '') : [],
  );

/** The things that a page describes in their own right, and not as a property of another. */
export function topNodes(value: unknown, depth = 0): DataNode[] {
  if (depth > maxDepth) return [];
  if (Array.isArray(value)) return value.flatMap((item) => topNodes(item, depth + 1));
  if (!isNode(value)) return [];
  return '@graph' in value ? topNodes(value['@graph'], depth + 1) : [value];
}

export function allNodes(value: unknown, depth = 0): DataNode[] {
  if (depth > maxDepth || typeof value !== 'object' || value === null) return [];
  const inner = Object.values(value).flatMap((item) => allNodes(item, depth + 1));
  return isNode(value) ? [value, ...inner] : inner;
}

export function textIn(node: DataNode, property: string): string | null {
  const [value] = listOf(node[property]);
  return typeof value === 'string' || typeof value === 'number' ? `${value}`.trim() || null : null;
}
