import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { sendChoices } from './src/api/outbox';
import { CrashGuard } from './src/components/CrashGuard';
import { DraftSyncProvider } from './src/features/reports/drafts/DraftSyncProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { GestureRoot } from './src/navigation/GestureRoot';
import { LanguageGate } from './src/navigation/Worded';
import { followDevice } from './src/state/deviceSlice';
import { createStore } from './src/store';
import { palette } from './src/theme';

export default function App() {
  const [{ store, persistor }] = useState(createStore);
  useEffect(() => followDevice(store.dispatch), [store]);
  useEffect(() => sendChoices(store), [store]);

  return (
    <GestureRoot style={styles.root}>
      <StatusBar barStyle="light-content" />
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <LanguageGate>
            <SafeAreaProvider>
              <DraftSyncProvider>
                <CrashGuard>
                  <AppNavigator />
                </CrashGuard>
              </DraftSyncProvider>
            </SafeAreaProvider>
          </LanguageGate>
        </PersistGate>
      </Provider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
