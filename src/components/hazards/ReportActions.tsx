import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import type { ReportForm } from '../../hooks/hazards/useReportForm.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatAge } from '../../utils/format-time.ts';
import { Notice } from '../feedback/Notice.tsx';
import { Button } from '../ui/Button.tsx';

interface Props {
  form: ReportForm;
}

/** Sends the report, or offers to confirm the same hazard if it is already reported. */
export function ReportActions({ form }: Props): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { duplicate, isSaving, submitReport, confirmDuplicate } = form;

  if (!duplicate) {
    return <Button label={t('hazards.report.submit')} isBusy={isSaving} onPress={submitReport} />;
  }
  const age = formatAge(duplicate.createdAt, currentTime);
  return (
    <View style={styles.actions}>
      <Notice icon="people" tone="warning" message={t('hazards.duplicate.message', { age })} />
      <Button
        label={t('hazards.duplicate.confirm')}
        isBusy={isSaving}
        onPress={() => confirmDuplicate(duplicate)}
      />
      <Button
        label={t('hazards.duplicate.submit')}
        variant="text"
        size="compact"
        isDisabled={isSaving}
        onPress={submitReport}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
