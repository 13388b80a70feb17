import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type { KeyValueStore } from '@/platform/ports';

import { throwStorageFailed } from '../errors';

const KEYS_PER_READ = 500;

/** Under 1 MB even at three bytes a character. Android can't read back values much larger. */
const PIECE_LENGTH = 300_000;

/** No JSON starts with it. A count of pieces follows. */
const SPILLED = '#';

const pieceKeys = (key: string, count: number) => range(count).map((piece) => `${key}~${piece}`);

function splitIntoPieces(json: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + PIECE_LENGTH;
    // Half of an emoji would not survive the store's UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    pieces.push(json.slice(start, end));
    start = end;
  }
  return pieces;
}

/** `undefined` removes the document. */
export type DocumentWrites = Map<string, unknown>;

/**
 * JSON documents of any size over the key-value store. Calls must not overlap, and a document that
 * exists must be read before it is written, which is how its old pieces are known.
 */
export class Documents {
  private readonly pieceCounts = new Map<string, number>();

  constructor(private readonly store: KeyValueStore) {}

  async read<T>(key: string): Promise<T | undefined> {
    return (await this.readMany<T>([key]))[0];
  }

  async readMany<T>(keys: string[]): Promise<(T | undefined)[]> {
    const texts = await this.texts(keys);
    const documents: (T | undefined)[] = [];
    for (const [at, key] of keys.entries()) {
      let json = texts[at];
      if (json?.startsWith(SPILLED)) {
        const count = Number(json.slice(SPILLED.length));
        this.pieceCounts.set(key, count);
        json = (await this.texts(pieceKeys(key, count))).join('');
      }
      documents.push(json ? (JSON.parse(json) as T) : undefined);
    }
    return documents;
  }

  /** All or nothing. */
  async write(writes: DocumentWrites): Promise<void> {
    if (writes.size === 0) return;
    const values: Record<string, string> = {};
    const counts = new Map<string, number>();
    for (const [key, document] of writes) {
      // Removal is a separate transaction, so what must go is first blanked within this one.
      const json = document === undefined ? '' : JSON.stringify(document);
      const pieces = json.length > PIECE_LENGTH ? splitIntoPieces(json) : [];
      const slots = Math.max(pieces.length, this.pieceCounts.get(key) ?? 0);
      values[key] = pieces.length ? `${SPILLED}${pieces.length}` : json;
      if (slots === 0) continue;
      pieceKeys(key, slots).forEach((pieceKey, at) => (values[pieceKey] = pieces[at] ?? ''));
      counts.set(key, pieces.length);
    }
    await this.store.setMany(values).catch(throwStorageFailed);
    counts.forEach((count, key) => this.pieceCounts.set(key, count));

    // The write has succeeded, and a blank that stays behind reads as absent.
    const blanks = Object.keys(values).filter((key) => !values[key]);
    for (const keys of chunk(blanks, KEYS_PER_READ)) {
      await this.store.removeMany(keys).catch(() => undefined);
    }
  }

  private async texts(allKeys: string[]): Promise<(string | null | undefined)[]> {
    const texts = [];
    for (const keys of chunk(allKeys, KEYS_PER_READ)) {
      const found = await this.store.getMany(keys);
      texts.push(...keys.map((key) => found[key]));
    }
    return texts;
  }
}
