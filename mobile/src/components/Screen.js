import { NavigationContext } from "@react-navigation/native";
import { useContext, useLayoutEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../theme";
import { pageStyles } from "./pageStyles";
import { useRefreshControl } from "./useRefreshControl";

/**
 * The frame of every screen. `title` and `subtitle` replace the route's in the top bar, `footer` stays in view
 * above the keyboard, and `narrow` keeps a form readable on a laptop. With `scroll={false}` the child scrolls itself.
 */
export function Screen({ title, subtitle, footer, scroll = true, narrow, onRefresh, children }) {
  const navigation = useContext(NavigationContext);
  const refreshControl = useRefreshControl(onRefresh);
  const column = [pageStyles.column, narrow && pageStyles.narrow];

  useLayoutEffect(() => {
    if (title || subtitle) navigation?.setOptions({ ...(title && { title }), subtitle });
  }, [navigation, title, subtitle]);

  return (
    <View style={styles.page}>
      {scroll ? (
        <ScrollView
          contentContainerStyle={[column, styles.content]}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? (
        <View style={styles.footer}>
          <View style={[column, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: spacing.lg },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
