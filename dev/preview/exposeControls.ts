import { router } from 'expo-router';

import type { Adapters } from '@/device/Adapters';
import type { Services } from '@/services/openServices';

import { observeServices } from '../observeServices';
import { createSpecimenReader } from '../samples/createSpecimenReader';
import { loadSampleRecords } from '../samples/loadSampleRecords';
import { saveRecord, setEntitlement } from '../samples/saveRecord';
import { waitForIndexing } from '../samples/waitForIndexing';
import { readBlobBytes } from './blobs';
import type { PreviewFakes } from './createPreviewFakes';
import type { PreviewControls } from './PreviewControls';

/** Defines `window.sheaf`, and loads the sample records when the page's URL has the parameter `samples`. */
export function exposeControls(adapters: Adapters, fakes: PreviewFakes): void {
  const readSpecimen = createSpecimenReader(async (uri) => readBlobBytes(await (await fetch(uri)).blob()));
  let services: Services | undefined;
  const opening = new Promise<Services>((resolve) => {
    observeServices((openedServices) => {
      services = openedServices;
      window.sheafHooks?.beforeRender.forEach((hook) => hook(sheaf));
      resolve(services);
    });
  });

  const sheaf: PreviewControls = {
    adapters,
    fakes,
    router,
    get services() {
      if (!services) throw new Error('The app has not opened its services.');
      return services;
    },
    waitForStart: async () => (await opening).start(),
    loadSampleRecords: () => loadSampleRecords(sheaf.services, { billing: fakes.billing, readSpecimen }),
    readSpecimen,
    saveRecord: (input) => saveRecord(sheaf.services, input),
    setEntitlement: (source) => setEntitlement(sheaf.services, fakes.billing, source),
    waitForIndexing: () => waitForIndexing(sheaf.services),
  };
  window.sheaf = sheaf;
  window.sheafHooks?.beforeLaunch.forEach((hook) => hook(sheaf));
  if (new URLSearchParams(location.search).has('samples')) void sheaf.waitForStart().then(sheaf.loadSampleRecords);
}
