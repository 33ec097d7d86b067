import { useEffect, useId } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { errorText } from "../../i18n";
import { haptics } from "../../services/haptics";
import { shadows, spacing } from "../../theme";
import { Notice } from "../Notice";

const SHOWN_MS = { success: 3500, info: 5000, danger: 9000 };

const useToast = create(() => ({ current: null, hosts: [] }));

function show(tone, message) {
  useToast.setState({ current: { tone, message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  info: (message) => show("info", message),
  success(message) {
    haptics.success();
    show("success", message);
  },
  /** Takes a sentence, or anything thrown. */
  error(cause) {
    if (cause instanceof Error && !cause.code) console.error(cause);
    haptics.error();
    show("danger", typeof cause === "string" ? cause : errorText(cause));
  },
};

/** A dialog covers the app's own host and brings another, so only the newest one draws. */
function useIsNewestHost() {
  const id = useId();
  useEffect(() => {
    useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((other) => other !== id) }));
  }, [id]);
  return useToast(({ hosts }) => hosts.at(-1) === id);
}

/** Shown over the top bar, where it hides neither the footer's buttons nor the field being typed in. */
export function ToastHost() {
  const { current } = useToast();
  const isNewest = useIsNewestHost();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(() => useToast.setState({ current: null }), SHOWN_MS[current.tone]);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={[styles.host, { top: top + spacing.xs }]}>
      {current && isNewest && <Notice {...current} style={styles.toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: spacing.sm, right: spacing.sm, alignItems: "center", pointerEvents: "none" },
  toast: { width: "100%", maxWidth: 480, padding: spacing.md, boxShadow: shadows.raised },
});
