import type { Services } from '@/services/openServices';

import type { FileContent } from '../../test/fakes/createFakePicker';
import type { FakeBilling } from '../billing/createFakeBilling';
import { SAMPLE_RECORDS, type SampleRecord } from './sampleRecords';
import { saveRecord, setEntitlement } from './saveRecord';

interface SampleOptions {
  billing: FakeBilling;
  readSpecimen(filename: string): FileContent | Promise<FileContent>;
  /** Backdates each record. Without it, all are saved today. */
  setTime?(time: Date): void;
}

/** Saves the sample records that the library lacks. They exceed the free limit, so this also grants Full Access. */
export async function loadSampleRecords(
  services: Services,
  { billing, readSpecimen, setTime }: SampleOptions,
): Promise<void> {
  await setEntitlement(services, billing, 'lifetime');
  for (const { specimens, text, savedOn, ...input } of Object.values<SampleRecord>(SAMPLE_RECORDS)) {
    const duplicates = await services.context.database.getRows('SELECT 1 FROM record WHERE title = ?', [input.title]);
    if (duplicates.length > 0) continue;
    const files = await Promise.all(specimens.map(readSpecimen));
    if (text) files.push({ filename: `${input.title}.txt`, mime: 'text/plain', bytes: new TextEncoder().encode(text) });
    setTime?.(new Date(`${savedOn}T12:00:00Z`));
    await saveRecord(services, { ...input, files });
  }
}
