import type { Poi } from '../../api/pois/usePois.ts';
import { i18n } from '../../i18n/i18n.ts';
import { formatOpeningHours } from '../../utils/format-opening-hours.ts';
import type { ListRowProps } from '../ui/ListRow.tsx';

/** Returns a row for each fact that the map knows about a POI. */
export function listPoiFacts({ category, extra }: Poi): ListRowProps[] {
  const { capacity, isCovered, hasFee, openingHours } = extra;
  const facts: ListRowProps[] = [];

  // In the other categories, a capacity does not count bikes.
  if (capacity && (category === 'parking' || category === 'rental')) {
    const value = i18n.t('pois.bikeCount', { count: capacity });
    facts.push({ icon: 'bicycle', title: i18n.t('pois.capacity'), value });
  }
  if (isCovered !== undefined) {
    const value = i18n.t(isCovered ? 'pois.covered' : 'pois.uncovered');
    facts.push({ icon: 'umbrella-outline', title: i18n.t('pois.shelter'), value });
  }
  if (hasFee !== undefined) {
    const value = i18n.t(hasFee ? 'pois.paid' : 'pois.free');
    facts.push({ icon: 'wallet-outline', title: i18n.t('pois.fee'), value });
  }
  if (openingHours) {
    const subtitle = formatOpeningHours(openingHours);
    facts.push({ icon: 'time-outline', title: i18n.t('pois.hours'), subtitle });
  }
  return facts;
}
