import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import type { HazardReportControl } from '../../hooks/hazards/useHazardReport.ts';
import { useReportForm } from '../../hooks/hazards/useReportForm.ts';
import { useReportLocation } from '../../hooks/hazards/useReportLocation.ts';
import { FieldError } from '../ui/FieldError.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { ListSection } from '../ui/ListSection.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { TextField } from '../ui/TextField.tsx';
import { HazardTypeGrid } from './HazardTypeGrid.tsx';
import { PinPicker } from './PinPicker.tsx';
import { ReportActions } from './ReportActions.tsx';

interface Props {
  report: HazardReportControl;
  /** Where the pin starts for a rider without a position. */
  mapCenter?: LatLng;
}

export function ReportHazardSheet(props: Props): ReactElement | null {
  return props.report.request ? <OpenReportSheet {...props} /> : null;
}

function OpenReportSheet({ report, mapCenter }: Props): ReactElement {
  const { t } = useTranslation();
  const location = useReportLocation(report.request?.pin);
  const form = useReportForm(location, report.close);
  const pinStart = location.position ?? mapCenter;

  if (location.isPicking && pinStart) {
    return <PinPicker initialPosition={pinStart} onFinish={location.finishPicking} />;
  }
  return (
    <Sheet
      title={t('hazards.report.title')}
      hasUnsavedInput={form.note !== ''}
      onClose={form.requestClose}
    >
      <HazardTypeGrid tileRole="radio" selectedType={form.type} onSelect={form.setType} />
      {form.isTypeMissing && <FieldError message={t('hazards.report.typeMissing')} />}
      <ListSection>
        <ListRow
          icon="location"
          title={location.label}
          subtitle={t(location.position ? 'hazards.report.movePin' : 'hazards.report.placePin')}
          onPress={location.startPicking}
        />
      </ListSection>
      <TextField
        label={t('hazards.report.noteLabel')}
        placeholder={t('hazards.report.notePlaceholder')}
        value={form.note}
        onChangeText={form.setNote}
        maxLength={TEXT_LIMITS.hazardNote.max}
        hasCounter
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
      />
      <ReportActions form={form} />
    </Sheet>
  );
}
