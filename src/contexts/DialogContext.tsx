import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Dialogs {
  open(dialog: ReactElement): void;
  close(): void;
  /** Hides the screens from screen readers until the returned function is called. */
  cover(): () => void;
}

const DialogContext = createContext<Dialogs | null>(null);

export const useDialogs = () => useContext(DialogContext)!;

interface Props {
  children: ReactNode;
  /** Dialogs that open by themselves, from the state of a flow. */
  automatic: ReactNode;
}

/**
 * Shows dialogs as plain views above every screen. iOS refuses to present a
 * picker, share sheet or print dialog while a native modal is closing.
 */
export function DialogProvider({ children, automatic }: Props) {
  const [dialog, setDialog] = useState<ReactElement | null>(null);
  const [covers, setCovers] = useState(0);
  const dialogs = useMemo<Dialogs>(
    () => ({
      open: setDialog,
      close: () => setDialog(null),
      cover() {
        setCovers(count => count + 1);
        return () => setCovers(count => count - 1);
      },
    }),
    [],
  );

  return (
    <DialogContext value={dialogs}>
      <View style={styles.screens} aria-hidden={covers > 0} collapsable={false}>
        {children}
      </View>
      {dialog}
      {automatic}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
