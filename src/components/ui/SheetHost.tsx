import { omit } from 'es-toolkit';
import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetsById = Record<string, ReactNode>;

const SheetContext = createContext<Dispatch<SetStateAction<SheetsById>> | undefined>(undefined);

interface Props {
  children: ReactNode;
}

/** Draws open sheets over `children`, which it hides from screen readers meanwhile. */
export function SheetHost({ children }: Props): ReactElement {
  const [sheets, setSheets] = useState<SheetsById>({});
  const entries = Object.entries(sheets);

  return (
    <SheetContext value={setSheets}>
      <View style={styles.content}>
        <View aria-hidden={entries.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
        {entries.map(([id, sheet]) => (
          <Fragment key={id}>{sheet}</Fragment>
        ))}
      </View>
    </SheetContext>
  );
}

/** Renders `children` in the nearest `SheetHost`, so that they also cover the tab bar. */
export function SheetPortal({ children }: Props): null {
  const setSheets = use(SheetContext);
  const id = useId();

  useLayoutEffect(() => {
    setSheets?.((sheets) => ({ ...sheets, [id]: children }));
  }, [setSheets, id, children]);

  useLayoutEffect(() => () => setSheets?.((sheets) => omit(sheets, [id])), [setSheets, id]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
