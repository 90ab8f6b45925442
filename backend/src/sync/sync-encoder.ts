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
const WORTH_COMPRESSING_BYTES = 1_024;

function join({ pieces }: SyncBody): Buffer {
  return Buffer.concat(
    pieces.map((piece) =>
      typeof piece === 'string' ? Buffer.from(piece) : piece,
    ),
  );
}

/** Compressing is most of what a sync costs, and a flat's phones all ask for the same answer. */
@Injectable()
export class SyncEncoder {
  readonly #compressed = new LRUCache<string, Buffer, SyncBody>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ buffer }) => buffer.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) =>
      promisify(gzip)(join(context), { level: 4 }),
  });

  async encode(
    body: SyncBody,
    acceptsGzip: boolean,
  ): Promise<{ bytes: Buffer; isGzipped: boolean }> {
    const size = body.pieces.reduce((total, { length }) => total + length, 0);
    if (!acceptsGzip || size < WORTH_COMPRESSING_BYTES) {
      return { bytes: join(body), isGzipped: false };
    }
    const key =
      body.flatId +
      hash(
        'sha256',
        body.pieces.filter((piece) => typeof piece === 'string').join(''),
      );
    return {
      bytes: await this.#compressed.forceFetch(key, { context: body }),
      isGzipped: true,
    };
  }
}
