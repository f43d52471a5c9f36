import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme } from '../constants/libraryThemes';
import { colors, type Mode } from '../constants/theme';
import { ModeContext } from '../hooks/useLook';
import { QuestionHost } from './confirm';
import { SheetHost } from './Sheet';
import { ToastHost } from './toast';

/** Everything that the kit's components need above them. */
export const KitProvider = ({ mode, children }: { mode: Mode; children: ReactNode }): ReactElement => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={paperTheme}>
        <ModeContext value={mode}>
          <StatusBar barStyle="light-content" />
          <SheetHost>{children}</SheetHost>
          <QuestionHost />
          <ToastHost />
        </ModeContext>
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
