import { isSecureUrl } from '@/utils/isSecureUrl';

export const AI_PROVIDERS = ['openai', 'anthropic', 'gemini', 'openrouter', 'deepseek', 'ollama', 'custom'] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

/** Presets name no model: providers retire models faster than the app is updated. */
export const PROVIDER_ENDPOINTS: Record<AiProvider, string> = {
  openai: 'https://api.openai.com/v1',
  anthropic: 'https://api.anthropic.com/v1',
  gemini: 'https://generativelanguage.googleapis.com/v1beta/openai',
  openrouter: 'https://openrouter.ai/api/v1',
  deepseek: 'https://api.deepseek.com',
  ollama: 'http://localhost:11434/v1',
  custom: '',
};

/** Returns null unless `endpoint` is an http or https URL. */
export function parseEndpoint(endpoint: string): URL | null {
  try {
    const url = new URL(endpoint.trim());
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

/** The key and the consent belong to one origin: scheme, host and port. */
export function getEndpointOrigin(endpoint: string): string | null {
  return parseEndpoint(endpoint)?.origin ?? null;
}

/** Plain http is accepted only on the local network, where a server often has no key. */
export function isKeyOptional(endpoint: string): boolean {
  return parseEndpoint(endpoint)?.protocol === 'http:' && isSecureUrl(endpoint);
}
