import { SECTION_NAMES } from '@flatmate/core';
import type { Run } from './drivers/driver.ts';

/** Raises every flat's revision, to `lowest` at least, and stamps all its sections, so that phones fetch them again. */
export async function resendEverySection(run: Run, lowest = 0): Promise<void> {
  await run({
    text: 'update flats set revision = greatest(revision + 1, $1)',
    parameters: [lowest],
  });
  await run({
    text: 'update flats set section_revisions = (select json_object_agg(value, revision) from json_array_elements_text($1))',
    parameters: [JSON.stringify(SECTION_NAMES)],
  });
}
