import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";

const DESTINATIONS = [
  { path: "/themes", icon: "palette", label: strings.home.themes },
  { path: "/library", icon: "photo_library", label: strings.home.library },
  { path: "/lists", icon: "library_add", label: strings.home.lists },
  { path: "/settings", icon: "settings", label: strings.home.settings },
] as const;

export function NavigationBar(): ReactElement {
  return (
    <Card style={styles.bar}>
      {DESTINATIONS.map(({ path, icon, label }) => (
        <Touchable
          key={path}
          aria-label={label}
          onPress={() => router.navigate(path)}
          style={styles.item}
        >
          <Icon name={icon} size={26} />
          <Text variant="captionSmall" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.sm, borderRadius: radius.full },
  item: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.md },
});
