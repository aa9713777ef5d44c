import type { ReactElement, ReactNode } from 'react';

import { SheetHost } from '../components/ui/SheetHost.tsx';

/** Wraps the root stack in the parts that need navigation but belong to no screen. */
export function renderRootLayout({ children }: { children: ReactNode }): ReactElement {
  return <SheetHost>{children}</SheetHost>;
}
