import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from './session/query-client';
import { ToastHost } from './components';
import { CrashBoundary } from './navigation/crash-boundary';
import { Root } from './navigation/root';
import { GestureRoot } from './drawing/gesture-root';
import { IsDarkContext, THEMES } from './theme';

const FILL = { flex: 1 };

void preventAutoHideAsync();

export function App(): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { paper } = THEMES[isDark ? 'dark' : 'light'];
  return (
    <GestureRoot style={[FILL, { backgroundColor: paper.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <IsDarkContext value={isDark}>
            <PaperProvider theme={paper}>
              <StatusBar style="auto" />
              {/* One for every screen, sheet and toast. Edge-to-edge Android needs it as iOS does. */}
              <KeyboardAvoidingView behavior="padding" style={FILL}>
                <CrashBoundary isRoot>
                  <Root />
                </CrashBoundary>
                <ToastHost />
              </KeyboardAvoidingView>
            </PaperProvider>
          </IsDarkContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
