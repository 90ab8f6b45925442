import { EUR } from '../../costs/testing/fixtures.ts';
import { readSplitwiseFile } from '../read-file.ts';

export const HEADING = 'Date,Description,Category,Cost,Currency,Ana,Ben,Cleo';

export const noPause = async () => {};

export const read = (content, options = {}) =>
  readSplitwiseFile(Buffer.from(content), {
    format: EUR,
    today: '2027-01-04',
    pause: noPause,
    ...options,
  });

export const fileOf = (...lines) => [HEADING, ...lines].join('\n');
