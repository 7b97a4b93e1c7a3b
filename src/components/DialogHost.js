import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetDialogCountContext = createContext(() => {});

/** Draws dialogs above `children`, which it hides from screen readers while a dialog is open. */
export function DialogHost({ children }) {
  const [dialogCount, setDialogCount] = useState(0);
  const isCovered = dialogCount > 0;

  // Android has no `aria-modal`, so TalkBack would otherwise reach the controls behind a dialog.
  return (
    <SetDialogCountContext value={setDialogCount}>
      <Portal.Host>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetDialogCountContext>
  );
}

export function useModalRegistration(isOpen) {
  const setDialogCount = useContext(SetDialogCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isOpen, setDialogCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
