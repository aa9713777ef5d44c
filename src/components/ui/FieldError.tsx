import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { AppText } from './AppText.tsx';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="detail" color="danger">
      {message}
    </AppText>
  );
}
