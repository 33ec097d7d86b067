import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Body, Card, LanguageSwitch, Logo, Notice, Stack, Title, TrainingMark } from "../../components";
import { useSession } from "../../features/session";
import { problemText } from "../../i18n";
import { colors, shadows, spacing } from "../../theme";
import { CodeStep } from "./CodeStep";
import { PhoneStep } from "./PhoneStep";
import { ServerAddress, ServerStep } from "./ServerStep";

export function SignInScreen() {
  const { t } = useTranslation();
  const serverUrl = useSession((session) => session.serverUrl);
  const endedBy = useSession((session) => session.endedBy);
  const [step, setStep] = useState(serverUrl ? "phone" : "server");
  const [entry, setEntry] = useState({});

  function askForCode(next) {
    setEntry(next);
    setStep("code");
  }

  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Stack gap="lg" style={styles.column}>
        <Stack gap="sm" style={styles.centred}>
          <Logo size={80} />
          <Title center aria-level={1}>
            {t("shell.appName")}
          </Title>
          <Body center tone="neutral">
            {t("signIn.tagline")}
          </Body>
          <TrainingMark />
        </Stack>
        {endedBy ? <Notice tone="warning" message={problemText({ code: endedBy })} /> : null}
        <Card gap="lg" style={styles.card}>
          {step === "server" && <ServerStep serverUrl={serverUrl} onDone={() => setStep("phone")} />}
          {step === "phone" && <PhoneStep phone={entry.phone} onDone={askForCode} />}
          {step === "code" && <CodeStep {...entry} onBack={() => setStep("phone")} />}
        </Card>
        <Stack gap="sm" style={styles.centred}>
          <LanguageSwitch />
          {step !== "server" && <ServerAddress serverUrl={serverUrl} onChange={() => setStep("server")} />}
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.signInPage },
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.lg },
  column: { width: "100%", maxWidth: 420, alignSelf: "center" },
  centred: { alignItems: "center" },
  card: { boxShadow: shadows.raised },
});
