import { aiSettingsFormSchema, type AiSettingsFormValues } from '@/forms/aiSettingsForm';
import { PROVIDER_ENDPOINTS } from '@/services/assistant/providers';

function parseForm(values: Partial<AiSettingsFormValues>) {
  const defaults = {
    provider: 'custom',
    endpoint: 'https://ai.example.com/v1',
    model: 'small',
    key: 'sk-1',
    hasConsent: true,
  };
  return aiSettingsFormSchema.safeParse({ ...defaults, ...values });
}

test.each([
  [' https://ai.example.com/v1/ ', 'https://ai.example.com/v1'],
  ['https://ai.example.com/v1/chat/completions', 'https://ai.example.com/v1'],
  ['HTTPS://AI.Example.com:443/chat/completions/', 'https://ai.example.com'],
  ['http://192.168.1.20:11434/v1', 'http://192.168.1.20:11434/v1'],
  ['http://[::1]:8100/v1', 'http://[::1]:8100/v1'],
  ['http://0x7f.1:8100/v1', 'http://127.0.0.1:8100/v1'],
])('the endpoint %s is stored as %s', (endpoint, expected) => {
  expect(parseForm({ endpoint }).data?.endpoint).toBe(expected);
});

test.each([
  '',
  'ai.example.com/v1',
  'ftp://ai.example.com',
  'http://ai.example.com/v1',
  'http://192.168.1.20.example.com/v1',
  'http://127.0.0.1@ai.example.com/v1',
  'http://3405803777/v1',
  'https://user:secret@ai.example.com/v1',
  'https://ai.example.com/v1?key=secret',
])('the endpoint "%s" is refused', (endpoint) => {
  expect(parseForm({ endpoint }).error?.issues).toMatchObject([{ path: ['endpoint'] }]);
});

test.each(Object.values(PROVIDER_ENDPOINTS).filter(Boolean))('the preset %s is valid as it is', (endpoint) => {
  expect(parseForm({ endpoint }).data?.endpoint).toBe(endpoint);
});

test('a pasted key loses its surrounding whitespace', () => {
  expect(parseForm({ key: '  sk-1\n' }).data?.key).toBe('sk-1');
});

test.each(['', 'sk-1\r\nX-Injected: 1', 'sk-…1'])('the key %j is refused', (key) => {
  expect(parseForm({ key }).error?.issues).toMatchObject([{ path: ['key'] }]);
});

test.each([{ endpoint: 'http://localhost:11434/v1' }, { hasConsent: false }])(
  'the key is optional with %j',
  (values) => {
    expect(parseForm({ ...values, key: '' }).success).toBe(true);
  },
);
