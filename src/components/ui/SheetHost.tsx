import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetContext = createContext<((countChange: number) => void) | undefined>(undefined);

interface Props {
  children: ReactNode;
}

/** Draws each `Sheet` over `children`, and hides them from screen readers while one is open. */
export function SheetHost({ children }: Props): ReactElement {
  const [openCount, changeOpenCount] = useReducer((count, change: number) => count + change, 0);

  return (
    <OpenSheetContext value={changeOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetContext>
  );
}

export function useReportOpenSheet(isOpen: boolean): void {
  const changeOpenCount = use(OpenSheetContext);

  useEffect(() => {
    if (!isOpen) return;
    changeOpenCount?.(1);
    return () => changeOpenCount?.(-1);
  }, [changeOpenCount, isOpen]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
