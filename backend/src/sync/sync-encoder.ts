import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

/** JSON in pieces. The texts name the revision and the sections, so within a flat they identify the buffers too. */
export interface SyncBody {
  flatId: string;
  pieces: (string | Buffer)[];
}

const CACHE_BYTES = 8_000_000;
const WORTH_KEEPING_BYTES = 1_024;

function join({ pieces }: SyncBody): Buffer {
  return Buffer.concat(
    pieces.map((piece) =>
      typeof piece === 'string' ? Buffer.from(piece) : piece,
    ),
  );
}

async function encoded(body: SyncBody, isGzipped: boolean): Promise<Buffer> {
  return isGzipped ? promisify(gzip)(join(body), { level: 4 }) : join(body);
}

/** A flat's phones all ask for the same answer. They share the work of compressing it, and slow readers one copy. */
@Injectable()
export class SyncEncoder {
  readonly #answers = new LRUCache<string, Buffer, () => Promise<Buffer>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ buffer }) => buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: encode }) => encode(),
  });

  async encode(
    body: SyncBody,
    acceptsGzip: boolean,
  ): Promise<{ bytes: Buffer; isGzipped: boolean }> {
    const size = body.pieces.reduce((total, { length }) => total + length, 0);
    if (size < WORTH_KEEPING_BYTES) {
      return { bytes: join(body), isGzipped: false };
    }
    const texts = body.pieces.filter((piece) => typeof piece === 'string');
    const key = `${body.flatId} ${acceptsGzip} ${hash('sha256', texts.join(''))}`;
    return {
      bytes: await this.#answers.forceFetch(key, {
        context: () => encoded(body, acceptsGzip),
      }),
      isGzipped: acceptsGzip,
    };
  }
}
