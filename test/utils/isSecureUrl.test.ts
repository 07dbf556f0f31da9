import { isSecureUrl } from '@/utils/isSecureUrl';

test.each([
  'https://sync.example.com',
  'http://localhost:8000',
  'http://127.0.0.1:8000',
  'http://192.168.1.20:8000',
  'http://10.0.2.2',
  'http://[::1]:8000',
  'http://[fd00::1]',
  'http://studio.local',
])('%s is accepted', (url) => expect(isSecureUrl(url)).toBe(true));

test.each([
  'http://sync.example.com',
  'http://203.0.113.7',
  'http://192.168.1.20.example.com',
  'http://localhost@example.com',
  'ftp://localhost',
  'sync.example.com',
  '',
])('%j is refused', (url) => expect(isSecureUrl(url)).toBe(false));
