import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../../theme/metrics.ts';
import { IconButton } from '../ui/IconButton.tsx';

interface Props {
  onPress: () => void;
}

export function QuickReportButton({ onPress }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="warning"
      label={t('hazards.report.action')}
      variant="floating"
      color="warning"
      size={sizes.ridingTarget}
      onPress={onPress}
    />
  );
}
