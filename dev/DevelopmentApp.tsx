import type { ReactElement } from 'react';

import { App } from '../src/App.tsx';
import type { AppServices } from '../src/services/app-services.ts';

interface Props {
  services: AppServices;
}

export function DevelopmentApp({ services }: Props): ReactElement {
  return <App services={services} />;
}
