import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';
import { formatAge } from '../../utils/format-time.ts';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { WriteStatus } from './WriteStatus.tsx';

interface Props {
  isSuppressed: boolean;
}

/** Opens for each new refusal, and at each launch for as long as a refused write remains. */
export function RefusedWritesSheet({ isSuppressed }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { writeQueue } = useRuntime();
  const currentTime = useCurrentTime();
  const refusedWrites = useAppSelector(selectOwnWrites).filter(({ refusal }) => refusal);
  const [seenWrites, setSeenWrites] = useState<QueuedWrite[]>([]);

  if (isSuppressed || refusedWrites.every((write) => seenWrites.includes(write))) return null;
  return (
    <Sheet
      title={t('sync.refusedTitle', { count: refusedWrites.length })}
      onClose={() => setSeenWrites(refusedWrites)}
    >
      {refusedWrites.map((write) => (
        <Card key={write.id}>
          <View accessible>
            <AppText weight="600" numberOfLines={3}>
              {writeQueue.describeWrite(write)}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t('sync.savedOnPhone', { age: formatAge(write.createdAt, currentTime) })}
            </AppText>
          </View>
          <WriteStatus write={write} />
        </Card>
      ))}
    </Sheet>
  );
}
