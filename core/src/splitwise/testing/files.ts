import { EUR } from '../../costs/testing/fixtures.ts';
import { say } from '../../language/index.ts';
import { readSplitwiseFile } from '../read-file.ts';

export const HEADING = 'Date,Description,Category,Cost,Currency,Ana,Ben,Cleo';

export const noPause = async () => {};

export const read = (content, options = {}) =>
  readSplitwiseFile(Buffer.from(content), {
    format: EUR,
    today: '2027-01-04',
    language: 'en',
    pause: noPause,
    ...options,
  }).then((file) => ({
    ...file,
    problems: file.problems.map((problem) => ({
      ...problem,
      message: say(problem.reason),
    })),
  }));

export const fileOf = (...lines) => [HEADING, ...lines].join('\n');
