import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { ErrorBoundary, KeyboardFrame, QueryState, QuestionHost, ToastHost } from "./components";
import { startApp, useSession } from "./features/session";
import { restoreLanguage } from "./i18n";
import { RootNavigator } from "./navigation/RootNavigator";
import { colors } from "./theme";

// If storage cannot be read, the session's own start says so.
const start = () => restoreLanguage().then(startApp, startApp);

export function App() {
  const ready = useSession((session) => session.ready);
  const error = useSession((session) => session.startError);
  const startUp = { loading: !ready, error, reload: start };

  useEffect(() => {
    const started = start();
    return () => started.then((stop) => stop());
  }, []);

  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <KeyboardFrame>
        <SafeAreaView style={styles.app}>
          <ErrorBoundary>
            <QueryState query={startUp}>{() => <RootNavigator />}</QueryState>
          </ErrorBoundary>
        </SafeAreaView>
      </KeyboardFrame>
      <QuestionHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.card },
});
