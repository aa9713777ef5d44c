import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from './MapPin.tsx';

const BASE_SIZE = 27;
const SIZE_PER_CHARACTER = 3;

interface Props {
  count: number;
  color: string;
  contentColor?: string;
}

export function ClusterPin({ count, ...colors }: Props): ReactElement {
  const { t } = useTranslation();
  const text =
    count < 1000
      ? String(count)
      : t('pois.thousands', { value: count / 1000, maximumSignificantDigits: 2 });

  return <MapPin {...colors} text={text} size={BASE_SIZE + SIZE_PER_CHARACTER * text.length} />;
}
