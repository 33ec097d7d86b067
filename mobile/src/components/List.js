import { FlatList, StyleSheet } from "react-native";
import { spacing } from "../theme";
import { Stack } from "./Layout";
import { pageStyles } from "./pageStyles";
import { EmptyState, QueryState } from "./States";
import { useRefreshControl } from "./useRefreshControl";

/**
 * A virtualised list that fills a `<Screen scroll={false}>`, with its header scrolling along.
 * `query` gives the states, and the rows too unless `data` is passed.
 */
export function List({ query, data = query?.data, renderItem, keyOf, header, footer, empty, onRefresh, ...props }) {
  const refreshControl = useRefreshControl(onRefresh ?? query?.reload);
  const hasFailed = query?.error && !query.offline;
  return (
    <FlatList
      data={hasFailed ? [] : (data ?? [])}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      ListEmptyComponent={
        <QueryState query={query ?? {}}>{() => (empty ? <EmptyState {...empty} /> : null)}</QueryState>
      }
      contentContainerStyle={[pageStyles.column, styles.rows]}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      tabIndex={0}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  header: { marginBottom: spacing.xs },
});
