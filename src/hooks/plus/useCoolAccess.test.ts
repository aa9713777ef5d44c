import { renderHook } from '@testing-library/react-native';
import { setI18n } from 'react-i18next';

import { useCoolEntitlement } from '../../api/plus/useCoolEntitlement.ts';
import { i18n } from '../../i18n/i18n.ts';
import { useCurrentUser } from '../account/useCurrentUser.ts';
import { useCoolAccess } from './useCoolAccess.ts';

jest.mock('../../api/plus/useCoolEntitlement.ts', () => ({ useCoolEntitlement: jest.fn() }));
jest.mock('../account/useCurrentUser.ts', () => ({ useCurrentUser: jest.fn() }));
jest.mock('../common/useCurrentTime.ts', () => ({
  useCurrentTime: () => new Date(2026, 7, 31, 23, 59).getTime(),
}));
jest.mock('../../config/build-config.ts', () => ({
  readBuildConfig: () => ({ coolFreeUntil: '2026-12-24' }),
}));

setI18n(i18n);

function getAccess(plan: string, freeUntil?: string) {
  useCurrentUser.mockReturnValue({ plan });
  useCoolEntitlement.mockReturnValue({ data: freeUntil && { freeUntil } });
  return renderHook(useCoolAccess).result.current;
}

describe('useCoolAccess', () => {
  it('allows Cool until the end of the last free day', () => {
    const expected = { isAllowed: true, badge: 'Free until 31 Aug' };
    expect(getAccess('free', '2026-08-31')).toMatchObject(expected);
  });

  it("locks Cool after the server's date, whatever the build's date", () => {
    expect(getAccess('free', '2026-08-30').isAllowed).toBe(false);
  });

  it("uses the build's date until the server has answered", () => {
    expect(getAccess('free').badge).toBe('Free until 24 Dec');
  });

  it('allows Cool to a subscriber after the free period', () => {
    expect(getAccess('plus', '2026-08-30').isAllowed).toBe(true);
  });
});
