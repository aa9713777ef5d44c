import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStoredValue } from './stored-value.ts';

jest.mock('../utils/log-error.ts');

const storedCount = createStoredValue('count:v1', z.number());

describe('stored value', () => {
  it('reads what was written', async () => {
    await storedCount.write(3);

    expect(await storedCount.read()).toBe(3);
  });

  it('keeps a copy of a value that it cannot read', async () => {
    await AsyncStorage.setItem('count:v1', '{');

    expect(await storedCount.read()).toBeUndefined();
    expect(await AsyncStorage.getItem('count:v1:unreadable')).toBe('{');
  });
});
