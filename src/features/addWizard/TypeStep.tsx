import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Icon, type IconName } from "../../ui/Icon";
import { Surface, usePalette } from "../../ui/palette";
import { Text } from "../../ui/Text";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { getScrimColor, radius, SCRIM_OPACITY, spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { useIsLargeText } from "../../ui/useIsLargeText";
import { getCategoryCover } from "../downloads/packCatalog";
import { WALLPAPER_TYPES, type WallpaperType } from "./selection";
import { WizardPage } from "./WizardPage";

const TYPE_ART: Record<WallpaperType, { icon: IconName; categoryIds: string[] }> = {
  photos: { icon: "photo_library", categoryIds: ["dusk"] },
  directory: { icon: "folder", categoryIds: ["spring", "autumn", "snow"] },
  live: { icon: "motion_photos_on", categoryIds: ["night"] },
  video: { icon: "play_arrow", categoryIds: ["storm"] },
};
/** The header and the texts of both rows, so that all four types fit without scrolling. */
const HEIGHT_WITHOUT_PICTURES = 420;
const MIN_PICTURE_HEIGHT = 96;

interface TypeCardProps {
  type: WallpaperType;
  isLoading: boolean;
  onPress: () => void;
}

function TypeCard({ type, isLoading, onPress }: TypeCardProps): ReactElement {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const pictureHeight = Math.max(MIN_PICTURE_HEIGHT, (height - HEIGHT_WITHOUT_PICTURES) / 2);
  const { icon, categoryIds } = TYPE_ART[type];
  const { title, description } = strings.addWizard.types[type];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      accessibilityHint={description}
      onPress={onPress}
      style={isLargeText ? styles.fullCell : styles.halfCell}
    >
      <Card style={styles.card}>
        <View>
          <ThumbnailCollage sources={categoryIds.map(getCategoryCover)} height={pictureHeight} />
          <View style={styles.badge}>
            <Surface kind="wallpaper">
              <Icon name={icon} />
            </Surface>
          </View>
        </View>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {title}
            </Text>
            {isLoading && <ActivityIndicator aria-hidden color={palette.accent} />}
          </View>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

interface TypeStepProps {
  /** The type whose picker is open or still copying files. */
  pendingType: WallpaperType | null;
  onSelect: (type: WallpaperType) => void;
}

export function TypeStep({ pendingType, onSelect }: TypeStepProps): ReactElement {
  return (
    <WizardPage
      stepNumber={1}
      title={strings.addWizard.title}
      subtitle={strings.addWizard.subtitle}
      backIcon="close"
    >
      <View style={styles.grid}>
        {WALLPAPER_TYPES.map((type) => (
          <TypeCard
            key={type}
            type={type}
            isLoading={type === pendingType}
            onPress={() => onSelect(type)}
          />
        ))}
      </View>
    </WizardPage>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md, marginTop: spacing.xs },
  halfCell: { flexBasis: "40%", flexGrow: 1 },
  fullCell: { flexBasis: "100%" },
  card: { flexGrow: 1 },
  badge: {
    position: "absolute",
    left: spacing.md,
    bottom: spacing.md,
    padding: 10,
    borderRadius: radius.full,
    backgroundColor: getScrimColor(SCRIM_OPACITY),
  },
  texts: { gap: 2, padding: 14 },
  titleRow: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
