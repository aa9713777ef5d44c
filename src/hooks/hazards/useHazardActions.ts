import { useTranslation } from 'react-i18next';

import type { HazardVote } from '../../../core/hazards/hazard.ts';
import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import type { Hazard } from '../../store/hazards/hazards-slice.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { useRequireSignIn } from '../account/useRequireSignIn.ts';
import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';

interface HazardActions {
  ownVote?: HazardVote;
  castVote: (vote: HazardVote) => void;
  flagHazard: () => void;
}

export function useHazardActions(hazard: Hazard): HazardActions {
  const { t } = useTranslation();
  const { hazards } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const requestConfirmation = useConfirmation();
  const ownVote = useAppSelector((state) => state.hazards.ownVotes[hazard.id]);

  async function confirmFlag(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('hazards.flag.title'),
      message: t('hazards.flag.message'),
      confirmLabel: t('hazards.flag.confirm'),
    });
    if (!isConfirmed) return;
    await hazards.flagHazard(hazard).then(() => showToast(t('hazards.flag.done')), showErrorToast);
  }

  return {
    ownVote,
    castVote: (vote) =>
      requireSignIn(
        () => hazards.voteOnHazard(hazard, vote).catch(showErrorToast),
        t('hazards.detail.signInReason'),
      ),
    flagHazard: () => requireSignIn(confirmFlag, t('hazards.flag.signInReason')),
  };
}
