import type { ReactElement } from 'react';

import { useTrip } from '../../api/trips/trip-queries.ts';
import type { Trip } from '../../api/trips/trip.ts';
import { CardSkeleton } from '../../components/feedback/CardSkeleton.tsx';
import { ErrorPanel } from '../../components/feedback/ErrorPanel.tsx';
import { Screen } from '../../components/ui/Screen.tsx';

interface Props {
  tripId: string;
  children: (trip: Trip) => ReactElement;
}

/** Shows a loading or an error screen until the trip is available. */
export function TripLoader({ tripId, children }: Props): ReactElement {
  const { data, error, refetch } = useTrip(tripId);
  if (data) return children(data);

  return (
    <Screen>
      {error ? (
        <ErrorPanel error={error} onRetry={refetch} />
      ) : (
        <CardSkeleton heights={[200, 56, 68, 110]} />
      )}
    </Screen>
  );
}
