import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "../../ui/Card";
import { Row, type RowProps } from "../../ui/Row";
import { useListContentStyle } from "../../ui/Screen";
import { radius, spacing } from "../../ui/tokens";

interface FileListProps<Item> {
  items: readonly Item[];
  getRowProps: (item: Item) => RowProps;
  header: ReactElement;
  hasFooter: boolean;
}

/** A card of rows that can be as long as a directory, for a `Screen` with a list body. */
export function FileList<Item>({
  items,
  getRowProps,
  header,
  hasFooter,
}: FileListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle({ hasFooter });
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <Card
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          <Row numberOfLines={2} {...getRowProps(item)} />
        </Card>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  row: { borderRadius: 0, marginBottom: 2 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
