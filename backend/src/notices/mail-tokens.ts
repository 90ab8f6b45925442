import { timingSafeEqual } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { SigningKey } from '../auth/signing-key.ts';
import { Clock, HOUR_MS } from '../clock.ts';

const CODE_DIGITS = 8;

/** The secrets in mails are signatures, so none has to be stored. */
@Injectable()
export class MailTokens {
  constructor(
    private readonly signingKey: SigningKey,
    private readonly clock: Clock,
  ) {}

  /** The code to mail now, then the last hour's, which is still taken. */
  confirmationCodes(userId: string, address: string): string[] {
    const hour = Math.floor(this.clock.now().getTime() / HOUR_MS);
    return [hour, hour - 1].map((each) => {
      const signature = this.#sign('confirm', userId, address, String(each));
      const code = signature.readUIntBE(0, 6) % 10 ** CODE_DIGITS;
      return String(code).padStart(CODE_DIGITS, '0');
    });
  }

  stopToken(userId: string): string {
    return this.#sign('stop mails', userId).toString('base64url', 0, 18);
  }

  isStopToken(userId: string, token: string): boolean {
    const given = Buffer.from(token);
    const right = Buffer.from(this.stopToken(userId));
    return given.length === right.length && timingSafeEqual(given, right);
  }

  #sign(...parts: string[]): Buffer {
    return Buffer.from(this.signingKey.digest(...parts), 'base64');
  }
}
