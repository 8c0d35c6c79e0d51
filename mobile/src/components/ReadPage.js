import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { gap, layout, palette } from '../theme';
import { EmptyState } from './EmptyState';
import { Awaiting, OfflineCopyNotice } from './ReadStates';
import { Page } from './Screen';

/** One read that refreshes with the others, and is an offline copy if any of them is. */
export function readTogether(read, ...others) {
  const all = [read, ...others].filter(Boolean);
  return {
    ...read,
    copyFrom: all.find(each => each.copyFrom)?.copyFrom,
    refetch: () => Promise.all(all.map(each => each.refetch())),
  };
}

function usePullToRefresh(read) {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await read.refetch();
    setRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.sheet}
    />
  );
}

/** A page for a `useRead`, with its loading, error and offline states. `children` takes the data. */
export function ReadPage({ read, children }) {
  return (
    <>
      <OfflineCopyNotice read={read} />
      <Page refreshControl={usePullToRefresh(read)}>
        {read.data ? children(read.data) : <Awaiting read={read} />}
      </Page>
    </>
  );
}

/**
 * The same for a `useList`: windowed, and paged as it is scrolled. `empty` is an EmptyState's props,
 * and `headerRead` any other read that the `header` shows. `joined` items have no gap between them.
 */
export function ReadList({
  read: listRead,
  empty,
  header,
  headerRead,
  footer,
  joined,
  keyOf = item => item.id,
  children,
}) {
  const read = readTogether(listRead, headerRead);
  return (
    <>
      <OfflineCopyNotice read={read} />
      <FlatList
        tabIndex={0}
        data={read.data}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <View style={!joined && styles.item}>{children(item, index)}</View>
        )}
        ListFooterComponent={
          footer && read.data?.length ? <View style={styles.footer}>{footer}</View> : null
        }
        ListHeaderComponent={
          header ? <View style={[layout.stack, styles.item]}>{header}</View> : null
        }
        ListEmptyComponent={read.data ? <EmptyState {...empty} /> : <Awaiting read={read} />}
        onEndReached={read.loadMore && (() => read.loadMore())}
        initialNumToRender={8}
        windowSize={5}
        refreshControl={usePullToRefresh(read)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: gap.x4 },
  footer: { ...layout.stack, paddingTop: gap.x3 },
  item: { paddingBottom: gap.x3 },
});
