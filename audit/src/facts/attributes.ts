import { decodeHTMLAttribute } from 'entities/decode';
import type { Markup } from './markup';

/** One tag's attributes. Most are never asked for, so a value is cut out and decoded on demand. */
export class Attributes {
  size = 0;
  private readonly names: string[] = [];
  private readonly starts: number[] = [];
  private readonly ends: number[] = [];

  constructor(private readonly markup: Markup) {}

  add(name: string, valueStart: number, valueEnd: number) {
    this.names[this.size] = name;
    this.starts[this.size] = valueStart;
    this.ends[this.size++] = valueEnd;
  }

  /** Of several with one name, browsers keep the first. */
  get(name: string): string | undefined {
    for (let index = 0; index < this.size; index++) {
      if (this.names[index] !== name) continue;
      const value = this.markup.textAt(this.starts[index] ?? 0, this.ends[index] ?? 0);
      return value.includes('&') ? decodeHTMLAttribute(value) : value;
    }
    return undefined;
  }

  has(name: string): boolean {
    return this.get(name) !== undefined;
  }
}
