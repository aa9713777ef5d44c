import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTransientError } from '../../api/api-errors.ts';
import { Notice } from '../../components/feedback/Notice.tsx';
import { Button } from '../../components/ui/Button.tsx';
import type { IconName } from '../../components/ui/Icon.tsx';
import { Sheet } from '../../components/ui/Sheet.tsx';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useActiveRide } from '../../hooks/ride/useActiveRide.ts';
import type { RouteChange } from '../../services/ride/route-follower.ts';
import { spacing } from '../../theme/metrics.ts';

interface Props {
  onShowOverview: () => void;
  onClose: () => void;
}

export function RouteOptionsSheet({ onShowOverview, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { ride } = useRuntime();
  const isOnRoute = useActiveRide(({ progress }) =>
    ['on-route', 'wrong-direction'].includes(progress?.status ?? ''),
  );
  const hasStopAhead = useActiveRide(({ pose, progress }) =>
    Boolean(pose && progress?.unvisitedStopCount),
  );
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (change: RouteChange) => ride.changeRoute(change),
  });

  const renderChangeButton = (change: RouteChange, icon: IconName): ReactElement => (
    <Button
      label={t(`ride.options.${change}`)}
      icon={icon}
      variant="neutral"
      size="riding"
      isBusy={isPending && variables === change}
      isDisabled={isPending}
      onPress={() => mutate(change, { onSuccess: onClose })}
    />
  );

  return (
    <Sheet title={t('ride.options.title')} onClose={onClose}>
      <View style={styles.actions}>
        {error && (
          <Notice
            icon="alert-circle"
            tone="warning"
            message={t(isTransientError(error) ? 'ride.reroute.offline' : 'ride.options.noDetour')}
          />
        )}
        {isOnRoute && renderChangeButton('avoid-way-ahead', 'remove-circle')}
        {hasStopAhead && renderChangeButton('skip-stop', 'play-skip-forward')}
        <Button
          label={t('ride.options.overview')}
          icon="map"
          variant="neutral"
          size="riding"
          onPress={() => {
            onShowOverview();
            onClose();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
