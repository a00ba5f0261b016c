import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRuntime } from "../../store/StoreProvider";
import { Icon, type IconName } from "../../ui/Icon";
import { Surface } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { radius, spacing } from "../../ui/tokens";

const APP_ROWS: IconName[][] = [
  ["calendar_today", "map", "music_note", "photo_library"],
  ["mail", "schedule", "partly_cloudy_day", "settings"],
];
const DOCK_ROW: IconName[] = ["call", "chat_bubble", "language", "photo_camera"];
const APP_SIZE = 56;
const SKETCH_COLOR = "rgba(255, 255, 255, 0.88)";

function AppRow({ icons, hasLabels }: { icons: IconName[]; hasLabels?: boolean }): ReactElement {
  return (
    <Surface kind="light">
      <View style={styles.row}>
        {icons.map((icon) => (
          <View key={icon} style={styles.app}>
            <View style={styles.disc}>
              <Icon name={icon} size={26} color="secondary" />
            </View>
            {hasLabels && <View style={styles.appLabel} />}
          </View>
        ))}
      </View>
    </Surface>
  );
}

/** A sketch of the lock-screen clock and the home-screen icons. It has no scrim, like the real ones. */
export function PhoneMockup(): ReactElement {
  const insets = useSafeAreaInsets();
  const { clock, phone } = useRuntime().services;
  const { languageTag, is24Hour } = phone.getLocale();
  const now = new Date(clock.now());
  const hours = is24Hour ? now.getHours() : now.getHours() % 12 || 12;

  return (
    <Surface kind="wallpaper">
      <View
        aria-hidden
        testID="phone-mockup"
        style={[
          styles.mockup,
          { paddingTop: insets.top + 56, paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={styles.clock}>
          <Text allowFontScaling={false} style={[styles.time, styles.shadow]}>
            {`${hours}:${String(now.getMinutes()).padStart(2, "0")}`}
          </Text>
          <Text allowFontScaling={false} variant="bodyStrong" style={styles.shadow}>
            {now.toLocaleDateString(languageTag, {
              weekday: "long",
              month: "long",
              day: "numeric",
            })}
          </Text>
        </View>
        {APP_ROWS.map((icons) => (
          <AppRow key={icons[0]} icons={icons} hasLabels />
        ))}
        <AppRow icons={DOCK_ROW} />
        <View style={styles.searchBar}>
          <Surface kind="light">
            <Icon name="search" color="secondary" />
            <Icon name="mic" color="secondary" />
          </Surface>
        </View>
      </View>
    </Surface>
  );
}

const SKETCH_SHAPE = {
  borderRadius: radius.full,
  backgroundColor: SKETCH_COLOR,
  boxShadow: "0 1px 4px rgba(0, 0, 0, 0.25)",
};

const styles = StyleSheet.create({
  mockup: {
    position: "absolute",
    inset: 0,
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    pointerEvents: "none",
  },
  clock: { flex: 1, alignItems: "center" },
  time: { fontSize: 88, lineHeight: 100, fontWeight: "300", letterSpacing: -2 },
  shadow: { textShadowColor: "rgba(0, 0, 0, 0.35)", textShadowRadius: 6 },
  row: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: spacing.sm },
  app: { alignItems: "center", gap: 10 },
  disc: {
    ...SKETCH_SHAPE,
    width: APP_SIZE,
    height: APP_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  appLabel: { ...SKETCH_SHAPE, width: 38, height: 6 },
  searchBar: {
    ...SKETCH_SHAPE,
    height: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
});
