import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toLatLng } from '../../../core/geo/lat-lng.ts';
import type { HazardType } from '../../../core/hazards/hazard.ts';
import { findDuplicateHazard } from '../../../core/hazards/locate-hazards.ts';
import type { HazardReport } from '../../api/hazards/hazard-writes.ts';
import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import { selectVotableHazards } from '../../store/hazards/hazard-selectors.ts';
import type { Hazard } from '../../store/hazards/hazards-slice.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { useDiscardPrompt } from '../common/useDiscardPrompt.ts';
import { useIsOnline } from '../common/useIsOnline.ts';
import { useRuntime } from '../common/useRuntime.ts';
import type { ReportLocation } from './useReportLocation.ts';

export interface ReportForm {
  type?: HazardType;
  note: string;
  isTypeMissing: boolean;
  isSaving: boolean;
  /** A hazard of the chosen type that is already reported at this spot. */
  duplicate?: Hazard;
  setType: (type: HazardType) => void;
  setNote: (note: string) => void;
  submitReport: () => void;
  confirmDuplicate: (duplicate: Hazard) => void;
  /** Asks before a typed note is lost. */
  requestClose: () => Promise<void>;
}

export function useReportForm(location: ReportLocation, onClose: () => void): ReportForm {
  const { t } = useTranslation();
  const { hazards } = useRuntime();
  const isOnline = useIsOnline();
  const [id] = useState(randomUUID);
  const [type, setType] = useState<HazardType>();
  const [note, setNote] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const confirmDiscard = useDiscardPrompt(note.trim() !== '', t('hazards.report.discardTitle'));
  const otherHazards = useAppSelector(selectVotableHazards).filter((hazard) => hazard.id !== id);
  const report = type && location.position && { id, type, ...toLatLng(location.position) };

  function finishReport(message: string): void {
    showToast(isOnline ? message : t('hazards.report.queued'));
    onClose();
  }

  const saveReport = useMutation({
    mutationFn: (newReport: HazardReport) => hazards.reportHazard(newReport),
    onSuccess: () => finishReport(t('hazards.report.sent')),
    onError: showErrorToast,
  });
  const saveVote = useMutation({
    mutationFn: (duplicate: Hazard) => hazards.voteOnHazard(duplicate, 'confirm'),
    onSuccess: () => finishReport(t('hazards.duplicate.confirmed')),
    onError: showErrorToast,
  });

  function submitReport(): void {
    setIsSubmitted(true);
    if (report) saveReport.mutate({ ...report, note: note.trim() });
    else if (type) location.startPicking();
  }

  return {
    type,
    note,
    isTypeMissing: isSubmitted && !type,
    isSaving: saveReport.isPending || saveVote.isPending,
    duplicate: report && findDuplicateHazard(otherHazards, report),
    setType,
    setNote,
    submitReport,
    confirmDuplicate: saveVote.mutate,
    requestClose: () => confirmDiscard(onClose),
  };
}
