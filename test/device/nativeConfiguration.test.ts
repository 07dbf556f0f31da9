import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { version } from '../../package.json';

const PREBUILD_TIMEOUT_MS = 180_000;
const projectRoot = resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(join(tmpdir(), 'sheaf-prebuild-'));

function runExpoTool(tool: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [join(projectRoot, 'node_modules/expo/bin', tool), ...args], {
    cwd: outputDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

beforeAll(() => {
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(projectRoot, entry), join(outputDirectory, entry), { recursive: true });
  }
  symlinkSync(join(projectRoot, 'node_modules'), join(outputDirectory, 'node_modules'));
  runExpoTool('cli', ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the Android project', () => {
  const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
  const RULES_PATH = 'android/app/src/main/res/xml/data_extraction_rules.xml';

  async function readPermissions(path: string) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(resolve(outputDirectory, path));
    return (manifest['uses-permission'] ?? []).map(({ $ }) => $);
  }

  async function readApplicationAttributes() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(join(outputDirectory, MANIFEST_PATH));
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  }

  function listLibraryManifests(): string[] {
    const args = ['--platform', 'android', '--json'];
    const expoLinks: { modules: { projects: { sourceDir: string }[] }[] } = JSON.parse(
      runExpoTool('autolinking', ['resolve', ...args]),
    );
    const reactNativeLinks: { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> } =
      JSON.parse(runExpoTool('autolinking', ['react-native-config', ...args]));
    return [
      ...expoLinks.modules.flatMap(({ projects }) => projects),
      ...Object.values(reactNativeLinks.dependencies).map(({ platforms }) => platforms.android),
    ]
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path));
  }

  it('requests only the expected permissions, including those of linked libraries', async () => {
    const declarations = (await Promise.all([MANIFEST_PATH, ...listLibraryManifests()].map(readPermissions))).flat();
    const names = new Set(declarations.map((attributes) => attributes['android:name']));
    for (const attributes of await readPermissions(MANIFEST_PATH)) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    }

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('limits the storage permission to Android 9 and older', async () => {
    const permissions = await readPermissions(MANIFEST_PATH);

    expect(permissions.filter((attributes) => attributes['android:name'].includes('WRITE_EXTERNAL'))).toEqual([
      expect.objectContaining({ 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' }),
    ]);
  });

  it('turns backups off and references the extraction rules', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes private storage from cloud backups', async () => {
    const exclusions = ['root', 'file', 'database', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } }));

    expect(await XML.readXMLAsync({ path: join(outputDirectory, RULES_PATH) })).toHaveProperty(
      ['data-extraction-rules', 'cloud-backup'],
      [{ exclude: expect.arrayContaining(exclusions) }],
    );
  });

  it('transfers only the library to a new phone', async () => {
    expect(await XML.readXMLAsync({ path: join(outputDirectory, RULES_PATH) })).toHaveProperty(
      ['data-extraction-rules', 'device-transfer'],
      [{ include: [{ $: { domain: 'file', path: 'library' } }] }],
    );
  });

  it('allows HTTP for endpoints on the local network', async () => {
    expect(await readApplicationAttributes()).toHaveProperty(['android:usesCleartextTraffic'], 'true');
  });
});

describe('the iOS project', () => {
  function readPropertyList(filename: string): Record<string, unknown> {
    return plist.parse(readFileSync(join(outputDirectory, 'ios/Sheaf', filename), 'utf8'));
  }

  it('explains exactly the permissions that the app uses', () => {
    const entries = Object.entries(readPropertyList('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Sheaf .*photograph documents/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Sheaf .*unlock/),
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Sheaf .*AI endpoint or sync server/),
      NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Sheaf .*save/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Sheaf .*that you choose/),
    });
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])('omits %s', (key) => {
    expect(Object.keys(readPropertyList('Info.plist'))).not.toContain(key);
  });

  it('allows HTTP only on the local network', () => {
    expect(readPropertyList('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('has no entitlements', () => {
    expect(readPropertyList('Sheaf.entitlements')).toEqual({});
  });

  it('takes its version from package.json', () => {
    expect(readPropertyList('Info.plist').CFBundleShortVersionString).toBe(version);
  });
});
