import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  mayDeletePhoto,
  phrase,
  RuleError,
  type Photo,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Database } from '../db/database.ts';
import { replacePerson } from '../db/queries/merges.ts';
import {
  createPhoto,
  deletePhoto,
  findJpeg,
  findPhoto,
  sumPhotoBytes,
} from '../db/queries/photos.ts';
import { photos } from '../db/schema/attached.ts';
import { authorityOf } from '../ledger/bookkeeping.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf, found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { recordOnEntry } from './entry-event.ts';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const NOT_JPEG = phrase(
  'photoNotJpeg',
  'A photo must be a JPEG of at most {megabytes} MB',
  { megabytes: LIMITS.photoBytes / 1e6 },
);
const TOO_MANY = phrase(
  'tooManyPhotos',
  'An entry can have at most {most} photos',
  { most: LIMITS.photosPerEntry },
);
const NO_ROOM = phrase(
  'noRoomForPhotos',
  'A flat can keep at most {megabytes} MB of photos. Delete some old ones first',
  { megabytes: LIMITS.photoBytesPerFlat / 1e6 },
);
const NOT_YOURS = phrase(
  'notYourPhoto',
  'Only whoever added the photo or its entry, or the admin, can delete it',
);

@Injectable()
export class PhotosService {
  readonly #inTurn = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('personMerged', ({ db, flat }, { fromId, intoId }) =>
      replacePerson(db, photos, 'addedBy', { flatId: flat.id, fromId, intoId }),
    );
  }

  /** One at a time, so that other writes queue behind one photo at most. */
  add(caller: Caller, entryId: string, jpeg: Buffer): Promise<Photo> {
    return this.#inTurn(async () => {
      await letOthersIn();
      return this.#store(caller, entryId, jpeg);
    });
  }

  #store(caller: Caller, entryId: string, jpeg: Buffer): Promise<Photo> {
    return this.writer.inFlat(caller, async (change) => {
      const flatId = change.flat.id;
      const { photoCount = 0 } = await recordOnEntry(
        change,
        'photoAdded',
        entryId,
      );
      if (!jpeg.subarray(0, JPEG_START.length).equals(JPEG_START)) {
        throw new RuleError('invalid', NOT_JPEG);
      }
      if (photoCount >= LIMITS.photosPerEntry) {
        throw new RuleError('conflict', TOO_MANY);
      }
      const keptBytes = await sumPhotoBytes(change.db, { flatId });
      if (keptBytes + jpeg.length > LIMITS.photoBytesPerFlat) {
        throw new RuleError('tooLarge', NO_ROOM);
      }
      const photo = {
        id: randomUUID(),
        entryId,
        createdAt: change.now.toISOString(),
        addedBy: caller.userId,
        byteCount: jpeg.length,
      };
      await createPhoto(change.db, { ...photo, flatId, jpeg });
      return photo;
    });
  }

  async read(caller: Caller, id: string): Promise<Buffer> {
    const { db } = this.database;
    const photo = await findPhoto(db, { flatId: flatIdOf(caller), id });
    return found(photo && (await findJpeg(db, photo)), 'photo');
  }

  delete(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const { db, flat } = change;
      const photo = found(
        await findPhoto(db, { flatId: flat.id, id }),
        'photo',
      );
      const entry = await recordOnEntry(change, 'photoDeleted', photo.entryId);
      if (!mayDeletePhoto(photo, entry, authorityOf(change, caller.userId))) {
        throw new RuleError('forbidden', NOT_YOURS);
      }
      await deletePhoto(db, photo);
    });
  }
}
