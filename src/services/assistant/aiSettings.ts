import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { AiAccess } from '@/api/aiClient';
import { readSetting, type Setting } from '@/db/repositories/settingRepository';
import { aiConnectionSchema, aiKeySchema, type AiConnection } from '@/forms/aiSettingsForm';

import type { ServiceContext } from '../ServiceContext';
import { saveSetting } from '../settings/saveSetting';
import { AI_PROVIDERS, getEndpointOrigin, isKeyOptional } from './providers';

export interface AiConfig extends AiConnection {
  consentAt: number | null;
}

const aiConfigSetting: Setting<AiConfig> = {
  key: 'aiConfig',
  schema: z.object({
    provider: z.enum(AI_PROVIDERS),
    endpoint: z.string(),
    model: z.string(),
    consentAt: z.number().nullable(),
  }),
  defaultValue: { provider: 'custom', endpoint: '', model: '', consentAt: null },
};

export const SETUP_STEPS = ['provider', 'key', 'consent'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface AiStatus {
  /** Null until an endpoint is saved. */
  host: string | null;
  /** The assistant is blocked unless this is empty. */
  remainingSteps: SetupStep[];
}

export interface AiSettings {
  getStatus(): Promise<AiStatus>;
  /** Includes the key, for the settings form. */
  getSettings(): Promise<AiConfig & { key: string }>;
  /** An endpoint with another origin deletes the key and withdraws the consent. */
  saveConnection(connection: AiConnection): Promise<void>;
  /** An empty `key` deletes the stored one. */
  saveKey(key: string): Promise<void>;
  /** Withdrawing aborts every request under way before it writes anything. */
  setConsent(hasConsent: boolean): Promise<void>;
}

export function createAiSettings(context: ServiceContext): AiSettings & { readAccess(): Promise<AiAccess> } {
  const { secrets, system } = context.adapters;
  // The config and the key are in two stores, and a request must never pair one origin with another's key.
  const mutex = new Mutex();
  let consentController = new AbortController();

  const readConfig = () => readSetting(context.database, aiConfigSetting);
  const readSettings = async () => ({ ...(await readConfig()), key: (await secrets.getSecret('aiKey')) ?? '' });
  const getSettings = () => mutex.runExclusive(readSettings);

  async function withdrawConsent(): Promise<void> {
    consentController.abort();
    await saveSetting(context, aiConfigSetting, { ...(await readConfig()), consentAt: null });
  }

  async function grantConsent(): Promise<void> {
    const config = await readConfig();
    if (!config.endpoint) throw new Error('Consent requires a saved endpoint.');
    await saveSetting(context, aiConfigSetting, { ...config, consentAt: config.consentAt ?? system.getTime() });
    if (consentController.signal.aborted) consentController = new AbortController();
  }

  return {
    getSettings,
    readAccess: () =>
      mutex.runExclusive(async () => ({ ...(await readSettings()), consentSignal: consentController.signal })),

    async getStatus() {
      const { endpoint, key, consentAt } = await getSettings();
      const isDone = {
        provider: endpoint !== '',
        key: key !== '' || isKeyOptional(endpoint),
        consent: consentAt !== null,
      };
      return {
        host: endpoint ? new URL(endpoint).host : null,
        remainingSteps: SETUP_STEPS.filter((step) => !isDone[step]),
      };
    },

    saveConnection: (values) =>
      mutex.runExclusive(async () => {
        const connection = aiConnectionSchema.parse(values);
        if (getEndpointOrigin(connection.endpoint) !== getEndpointOrigin((await readConfig()).endpoint)) {
          await withdrawConsent();
          await secrets.deleteSecret('aiKey');
        }
        await saveSetting(context, aiConfigSetting, { ...(await readConfig()), ...connection });
      }),

    saveKey: (value) =>
      mutex.runExclusive(async () => {
        const key = aiKeySchema.parse(value);
        await (key ? secrets.setSecret('aiKey', key) : secrets.deleteSecret('aiKey'));
        context.events.emit('settingChanged', { key: aiConfigSetting.key });
      }),

    setConsent(hasConsent) {
      if (!hasConsent) consentController.abort();
      return mutex.runExclusive(hasConsent ? grantConsent : withdrawConsent);
    },
  };
}
