import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { usePalette } from "./palette";
import { radius, spacing, wallpaperPalette } from "./tokens";

interface CardProps extends ViewProps {
  /** Adds 16 dp of padding and 12 dp between children. */
  isPadded?: boolean;
}

export function Card({ isPadded, style, ...viewProps }: CardProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.card },
        palette === wallpaperPalette && { borderWidth: 1, borderColor: palette.border },
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.divider, { backgroundColor: palette.divider }]} />;
}

/** A card with a divider between its direct children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 2 },
});
