import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { queryClient } from './session/query-client';
import { ToastHost } from './components';
import { loadIconFont } from './components/icon';
import { Root } from './navigation/root';
import { THEMES } from './theme';

const FILL = { flex: 1 };

void preventAutoHideAsync();
void loadIconFont();

export function App(): ReactNode {
  const { paper } = THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <GestureHandlerRootView
      style={[FILL, { backgroundColor: paper.colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paper}>
            <StatusBar style="auto" />
            {/* One for every screen, sheet and toast. Edge-to-edge Android needs it as iOS does. */}
            <KeyboardAvoidingView behavior="padding" style={FILL}>
              <View style={[FILL, { overflow: 'hidden' }]}>
                <Root />
                <ToastHost />
              </View>
            </KeyboardAvoidingView>
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
