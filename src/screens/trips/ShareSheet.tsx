import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../core/text-limits.ts';
import { useSharedRide } from '../../api/trips/trip-queries.ts';
import { SharedRideView } from '../../components/community/SharedRideView.tsx';
import { CardSkeleton } from '../../components/feedback/CardSkeleton.tsx';
import { Notice } from '../../components/feedback/Notice.tsx';
import { QueryContent } from '../../components/feedback/QueryContent.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { Sheet } from '../../components/ui/Sheet.tsx';
import { TextField } from '../../components/ui/TextField.tsx';
import { useShareForm } from '../../hooks/trips/useShareForm.ts';
import { useTripWrite } from '../../hooks/trips/useTripWrite.ts';

interface Props {
  tripId: string;
  authorName: string;
  onClose: () => void;
}

export function ShareSheet({ tripId, authorName, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const write = useTripWrite(tripId);
  const form = useShareForm(tripId, onClose);

  return (
    <Sheet
      title={t('trips.share.action')}
      onClose={form.requestClose}
      hasUnsavedInput={form.hasUnsavedInput}
    >
      {write ? (
        <Notice icon="cloud-upload-outline" tone="warning" message={t('trips.share.unsent')} />
      ) : (
        <PostPreview tripId={tripId} authorName={authorName}>
          <TextField
            label={t('trips.share.caption')}
            placeholder={t('trips.share.captionPlaceholder')}
            hint={t('trips.share.preview')}
            error={form.error}
            value={form.caption}
            onChangeText={form.setCaption}
            maxLength={TEXT_LIMITS.caption.max}
            hasCounter
            multiline
          />
          <Button
            label={t('trips.share.submit')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </PostPreview>
      )}
    </Sheet>
  );
}

interface PreviewProps extends Omit<Props, 'onClose'> {
  children: ReactNode;
}

/** Shows `children` only with the preview, so that no ride is posted unseen. */
function PostPreview({ tripId, authorName, children }: PreviewProps): ReactElement {
  const query = useSharedRide(tripId);

  return (
    <QueryContent query={query} skeleton={<CardSkeleton heights={[284, 110, 54]} />}>
      {(ride) => (
        <>
          <Card>
            <SharedRideView post={{ authorName, ride, caption: '' }} />
          </Card>
          {children}
        </>
      )}
    </QueryContent>
  );
}
