import type { PageScrubber } from '../pageScrubber';

/** Up to version 6, checkpoints did not scrub, so any page may hold a copy of a row. */
export async function scrubExistingPages(scrubber: PageScrubber): Promise<void> {
  await scrubber.scanDatabase();
  await scrubber.scrubQueuedPages();
}
