import type { router } from 'expo-router';

import type { Adapters } from '@/device/Adapters';
import type { StoreEntitlement } from '@/device/Billing';
import type { Services } from '@/services/openServices';
import type { RecordDetail } from '@/services/records/types';

import type { FileContent } from '../../test/fakes/createFakePicker';
import type { RecordInput } from '../samples/saveRecord';
import type { PreviewFakes } from './createPreviewFakes';

/** `window.sheaf`: for the browser console and for Playwright. */
export interface PreviewControls {
  adapters: Adapters;
  fakes: PreviewFakes;
  router: typeof router;
  /** The services that the screens use. Reading it before they are open throws. */
  readonly services: Services;
  /** Resolves once the services are open and started. */
  waitForStart(): Promise<void>;
  loadSampleRecords(): Promise<void>;
  readSpecimen(filename: string): Promise<FileContent>;
  saveRecord(input: RecordInput): Promise<RecordDetail>;
  setEntitlement(source: StoreEntitlement['source']): Promise<void>;
  waitForIndexing(): Promise<void>;
}

type PreviewHook = (sheaf: PreviewControls) => void;

declare global {
  interface Window {
    sheaf: PreviewControls;
    /** Set by Playwright before the page loads. */
    sheafHooks?: { beforeLaunch: PreviewHook[]; beforeRender: PreviewHook[] };
  }
}
