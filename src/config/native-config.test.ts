import { execFileSync } from 'node:child_process';

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();

describe('generated Info.plist', () => {
  it('asks only for the location while the app is in use', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  it('says what the location is for', () => {
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('guide you');
  });

  it.each(['location', 'audio', 'processing'])('has the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  it('makes no exception for cleartext traffic', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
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
