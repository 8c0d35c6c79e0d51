import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { CrashGuard } from './src/components/CrashGuard';
import { ReportDeskProvider } from './src/features/reports/drafts/ReportDeskProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createStore } from './src/store';
import { followDevice } from './src/store/deviceSlice';
import { palette } from './src/theme';

export default function App() {
  const [{ store, persistor }] = useState(createStore);
  useEffect(() => followDevice(store.dispatch), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <SafeAreaProvider>
            <ReportDeskProvider>
              <CrashGuard>
                <AppNavigator />
              </CrashGuard>
            </ReportDeskProvider>
          </SafeAreaProvider>
        </PersistGate>
      </Provider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
