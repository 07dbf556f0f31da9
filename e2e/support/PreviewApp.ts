import type { Page } from '@playwright/test';

import type { PreviewControls } from '../../dev/preview/PreviewControls';
import { SAMPLE_RECORDS, type SampleName } from '../../dev/samples/sampleRecords';
import { restoreSamples } from './restoreSamples';

/** The app's clock at launch. The sample records' dates are chosen around it. */
const LAUNCH_TIME = Date.parse('2027-01-10T09:41:00Z');

type Hook = (sheaf: PreviewControls) => unknown;

export interface OpenOptions {
  /** All sample records, indexed and with Full Access, or only the named ones, without it. The default is none. */
  samples?: true | SampleName[];
  url?: string;
  /** 'fake' answers through `sheaf.fakes.recognizer`. */
  recognition?: 'fake' | 'tesseract';
  /** The default is a build without a sync server. */
  syncServerUrl?: string;
  /** Runs in the page before the services open: the moment to change adapters and fakes. */
  beforeLaunch?: Hook;
  /** Runs in the page after the services open and before any screen renders. */
  beforeRender?: Hook;
  /** With false, `open` does not wait for the services, as a spec of a failed launch requires. */
  waitsForStart?: boolean;
}

/** Drives the preview. Its callbacks run in the page, so they cannot use variables of the spec. */
export class PreviewApp {
  constructor(private readonly page: Page) {}

  /** Call it once per test. The hooks also run on each `relaunch`. */
  async open(options: OpenOptions = {}): Promise<void> {
    const { samples, url = '/', recognition = 'tesseract', syncServerUrl = null, waitsForStart = true } = options;
    const applyOptions = `(sheaf) => {
      sheaf.fakes.system.setTime(${LAUNCH_TIME});
      sheaf.fakes.system.syncServerUrl = ${JSON.stringify(syncServerUrl)};
      if (${recognition === 'fake'}) sheaf.adapters.textRecognizer = sheaf.fakes.recognizer;
    }`;
    if (samples) await restoreSamples(this.page);
    await this.page.addInitScript(`window.sheafHooks = {
      beforeLaunch: [${applyOptions}, ${options.beforeLaunch ?? ''}],
      beforeRender: [${options.beforeRender ?? ''}],
    }`);
    await this.page.goto(url);
    if (waitsForStart) await this.waitForStart();
    if (Array.isArray(samples)) await this.retainSamples(samples);
  }

  async relaunch(url = '/'): Promise<void> {
    await this.page.goto(url);
    await this.waitForStart();
  }

  /** Runs `callback` in the page. `argument` and the result are serialized. */
  async evaluate<Result, Argument = undefined>(
    callback: (sheaf: PreviewControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const controls = await this.page.evaluateHandle(() => window.sheaf);
    return controls.evaluate(callback as (sheaf: PreviewControls, argument: unknown) => Result, argument as unknown);
  }

  /** Pushes a route without reloading the page. */
  async navigate(url: string): Promise<void> {
    await this.evaluate((sheaf, href) => sheaf.router.push(href), url);
  }

  /** Returns the stored record of a sample, with the ids of the record and its parts. */
  async getSample(name: SampleName) {
    const record = await this.evaluate(async ({ services }, title) => {
      const query = 'SELECT id FROM record WHERE title = ?';
      const [row] = await services.context.database.getRows<{ id: string }>(query, [title]);
      return row && services.records.getRecord(row.id);
    }, SAMPLE_RECORDS[name].title);
    if (!record) throw new Error(`The library has no sample "${name}".`);
    return record;
  }

  private async waitForStart(): Promise<void> {
    await this.page.waitForFunction(() => 'sheaf' in window);
    await this.evaluate((sheaf) => sheaf.waitForStart());
  }

  private async retainSamples(names: SampleName[]): Promise<void> {
    for (const name of Object.keys(SAMPLE_RECORDS) as SampleName[]) {
      if (names.includes(name)) continue;
      const { id } = await this.getSample(name);
      await this.evaluate(({ services }, recordId) => services.records.deleteRecord(recordId), id);
    }
    await this.evaluate((sheaf) => sheaf.setEntitlement('none'));
  }
}
