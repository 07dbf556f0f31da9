import { countRecords } from '@/db/repositories/recordRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { BillingUnavailableError, type ProductId, type StoreEntitlement } from '@/device/Billing';
import { logError } from '@/utils/logError';

import type { BackgroundService, ServiceContext } from '../ServiceContext';
import { ServiceError, type ServiceErrorCode } from '../ServiceError';
import { entitlementSetting, type Entitlement } from './freeLimit';
import { createPlans, type Plan } from './plans';

/** 'pending' is a purchase that the store accepted without granting it yet, such as one that awaits approval. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';
export type RestoreOutcome = 'restored' | 'nothingToRestore';

export interface AccessStatus extends Entitlement {
  activeCount: number;
}

export interface BillingService extends BackgroundService {
  /** Returns the stored entitlement, without asking the store. */
  getStatus(): Promise<AccessStatus>;
  getPlans(): Promise<Plan[]>;
  /** While a purchase is in progress, returns its outcome and starts no other. */
  purchase(id: ProductId): Promise<PurchaseOutcome>;
  /** Only grants: a lapse is detected by `refreshEntitlement`. */
  restore(): Promise<RestoreOutcome>;
  /** Runs at launch and on foreground. The stored entitlement stays when the store does not answer. */
  refreshEntitlement(): Promise<void>;
}

function rejectWith(code: ServiceErrorCode): (cause: unknown) => never {
  return (cause) => {
    throw new ServiceError(cause instanceof BillingUnavailableError ? 'storeNotConnected' : code, {}, { cause });
  };
}

export function createBillingService({ adapters, database, events }: ServiceContext): BillingService {
  const { billing, system } = adapters;
  /** Incremented by whatever makes the answer to an earlier refresh obsolete. */
  let revision = 0;
  let currentPurchase: Promise<PurchaseOutcome> | null = null;
  let unsubscribe: (() => void) | undefined;

  async function saveEntitlement({ fullAccess, source }: StoreEntitlement): Promise<void> {
    revision += 1;
    const hasChanged = await database.runTransaction(async (sql) => {
      const previous = await readSetting(sql, entitlementSetting);
      await writeSetting(sql, entitlementSetting, { fullAccess, source, verifiedAt: system.getTime() });
      return previous.fullAccess !== fullAccess || previous.source !== source;
    });
    if (hasChanged) events.emit('settingChanged', { key: entitlementSetting.key });
  }

  async function refreshEntitlement(): Promise<void> {
    const requestRevision = ++revision;
    // A rejection is the normal answer while offline, and the next foreground asks again.
    const entitlement = await billing.entitlement().catch(() => null);
    if (entitlement && requestRevision === revision) await saveEntitlement(entitlement);
  }

  function startRefresh(): void {
    refreshEntitlement().catch((error: unknown) => logError('Storing the entitlement', error));
  }

  async function runPurchase(id: ProductId): Promise<PurchaseOutcome> {
    const result = await billing.purchase(id).catch(rejectWith('purchaseFailed'));
    if (result === 'cancelled') return 'cancelled';
    if (!result.fullAccess) return 'pending';
    await saveEntitlement(result);
    return 'purchased';
  }

  return {
    refreshEntitlement,
    purchase: (id) => (currentPurchase ??= runPurchase(id).finally(() => (currentPurchase = null))),

    async getStatus() {
      const entitlement = await readSetting(database, entitlementSetting);
      return { ...entitlement, activeCount: await countRecords(database, false) };
    },

    async getPlans() {
      const products = await billing.getProducts().catch(rejectWith('pricesUnavailable'));
      if (products.length === 0) throw new ServiceError('pricesUnavailable');
      return createPlans(products);
    },

    async restore() {
      const entitlement = await billing.restore().catch(rejectWith('restoreFailed'));
      if (!entitlement.fullAccess) return 'nothingToRestore';
      await saveEntitlement(entitlement);
      return 'restored';
    },

    start() {
      startRefresh();
      unsubscribe = system.subscribeToAppState((appState) => {
        if (appState === 'active') startRefresh();
      });
    },

    async stop() {
      // A store can take minutes to answer, so a refresh under way is discarded and not awaited.
      revision += 1;
      unsubscribe?.();
    },
  };
}
