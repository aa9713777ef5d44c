import { execFileSync } from 'node:child_process';

function introspectConfig(apiBaseUrl) {
  const env = {
    ...process.env,
    API_BASE_URL: apiBaseUrl,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig('https://api.test');

describe('generated Info.plist', () => {
  it('asks only for the location while the app is in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // A build phase of expo-dev-client removes its local network key from a release.
    expect(keys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it('says what the location is for', () => {
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('guide you');
  });

  it.each(['location', 'audio', 'processing'])('has the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  it('makes no exception for cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('registers no URL scheme for the development client', () => {
    expect(JSON.stringify(ios.infoPlist)).not.toContain('exp+calmlane');
  });
});

describe('generated Info.plist of a development build', () => {
  const { infoPlist } = introspectConfig('').ios;

  it('allows cleartext traffic on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });

  it('registers the URL scheme of the development client', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: ['exp+calmlane'] });
  });
});

describe('generated AndroidManifest.xml', () => {
  const { manifest } = android.manifest;

  it('declares only the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('keeps the default that refuses cleartext traffic', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });
});
