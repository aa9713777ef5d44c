import Constants from 'expo-constants';

import { readReleaseApiBaseUrl } from './build-config.ts';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

describe('readReleaseApiBaseUrl', () => {
  it('returns an https URL without its trailing slash', () => {
    Constants.expoConfig.extra = { apiBaseUrl: 'https://api.example.com/' };

    expect(readReleaseApiBaseUrl()).toBe('https://api.example.com');
  });

  it.each(['http://api.example.com', undefined])('refuses %s', (apiBaseUrl) => {
    Constants.expoConfig.extra = { apiBaseUrl };

    expect(readReleaseApiBaseUrl).toThrow('must be an https URL');
  });
});
