import {
  createHmac,
  createSecretKey,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import type { Database } from '../db/database.ts';
import { keepSecret } from '../db/queries/secrets.ts';

export class SigningKey {
  readonly secret: KeyObject;

  private constructor(secret: KeyObject) {
    this.secret = secret;
  }

  static async load({ db }: Database): Promise<SigningKey> {
    const secret = await keepSecret(db, {
      name: 'signing',
      candidate: randomBytes(32).toString('hex'),
    });
    return new SigningKey(createSecretKey(secret, 'hex'));
  }

  /** For codes and addresses that must be recognised but not kept. */
  digest(...parts: string[]): string {
    return createHmac('sha256', this.secret)
      .update(JSON.stringify(parts))
      .digest('base64');
  }
}
