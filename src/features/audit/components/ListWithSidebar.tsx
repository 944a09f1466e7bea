import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Stack} from '../../../shared/components/layout';
import {useContentInsets, useLayoutSize, useScreenPadding} from '../../../shared/hooks';
import {SPACING} from '../../../theme';

interface ListWithSidebarProps<Row> {
  listRef?: Ref<FlashListRef<Row>>;
  sidebar: ReactNode;
  rows: readonly Row[];
  renderRow(row: Row, index: number): ReactElement;
  footer?: ReactElement;
}

/** A virtualised list with `sidebar` beside it, or above its first row in a compact window. */
export function ListWithSidebar<Row extends {id: string; kind: string}>({
  listRef,
  sidebar,
  rows,
  renderRow,
  footer,
}: ListWithSidebarProps<Row>) {
  const isCompact = useLayoutSize() === 'compact';
  const padding = useScreenPadding();
  const contentPadding = {
    paddingTop: padding,
    paddingLeft: padding,
    paddingBottom: padding + useContentInsets().bottom,
  };
  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={styles.sidebar}>
          <ScrollView contentContainerStyle={[contentPadding, styles.sidebarContent]}>
            {sidebar}
          </ScrollView>
        </View>
      )}
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={row => row.id}
          getItemType={row => row.kind}
          renderItem={({item, index}) => renderRow(item, index)}
          ListHeaderComponent={
            isCompact ? (
              <Stack gap="lg" style={styles.header}>
                {sidebar}
              </Stack>
            ) : null
          }
          ListFooterComponent={footer}
          // A new row is inserted first, and must not be placed above the visible ones.
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={{...contentPadding, paddingRight: padding}}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, flexDirection: 'row'},
  sidebar: {width: '38%', maxWidth: 364},
  sidebarContent: {gap: SPACING.lg},
  list: {flex: 1},
  header: {paddingBottom: SPACING.lg},
});
