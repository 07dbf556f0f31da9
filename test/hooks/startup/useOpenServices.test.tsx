import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { AdaptersContext } from '@/device/AdaptersContext';
import { ServicesOpenerContext } from '@/hooks/startup/ServicesOpenerContext';
import { useOpenServices } from '@/hooks/startup/useOpenServices';
import type { Services } from '@/services/openServices';

import { createTestAdapters } from '../../support/createTestAdapters';

test('a recreated root view opens the library only after the previous one has closed it', async () => {
  const adapters = await createTestAdapters();
  const steps: string[] = [];
  async function closeServices(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve));
    steps.push('closed');
  }
  async function openServices(): Promise<Services> {
    steps.push('opened');
    return { close: closeServices } as Services;
  }
  function Providers({ children }: PropsWithChildren) {
    return (
      <AdaptersContext value={adapters}>
        <ServicesOpenerContext value={openServices}>{children}</ServicesOpenerContext>
      </AdaptersContext>
    );
  }
  const first = renderHook(useOpenServices, { wrapper: Providers });
  await waitFor(() => expect(first.result.current.status).toBe('open'));

  first.unmount();
  const second = renderHook(useOpenServices, { wrapper: Providers });
  await waitFor(() => expect(second.result.current.status).toBe('open'));

  expect(steps).toEqual(['opened', 'closed', 'opened']);
});
