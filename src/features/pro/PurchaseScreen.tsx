import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { Button } from "../../ui/Button";
import { playHaptic } from "../../ui/haptics";
import { Icon, type IconName } from "../../ui/Icon";
import { navigateBack } from "../../ui/navigateBack";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import { WallpaperScreen } from "../../ui/WallpaperScreen";
import { useSettings } from "../settings/useSettings";
import { PRO_ART } from "./proArt";
import { ProBackdrop } from "./ProBackdrop";
import { PurchaseControls } from "./PurchaseControls";

const text = strings.pro;
const INITIAL_CATEGORY_ID = "new-year";

const BENEFITS: readonly { icon: IconName; label: string }[] = [
  { icon: "calendar_month", label: text.benefits.themes },
  { icon: "auto_awesome", label: text.benefits.categories },
  { icon: "block", label: text.benefits.ads },
];

interface ArtPickerProps {
  selectedId: string;
  onSelect: (categoryId: string) => void;
}

function ArtPicker({ selectedId, onSelect }: ArtPickerProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.picker}>
      {PRO_ART.map(({ categoryId, name, cover }) => (
        <Touchable
          key={categoryId}
          role="radio"
          aria-label={text.previewCategory(name)}
          aria-checked={categoryId === selectedId}
          onPress={() => {
            playHaptic("tick");
            onSelect(categoryId);
          }}
          style={styles.pickerItem}
        >
          <Thumbnail source={cover} height={76} isSelected={categoryId === selectedId} />
        </Touchable>
      ))}
    </View>
  );
}

export function PurchaseScreen(): ReactElement {
  const { proUnlocked } = useSettings();
  const [selectedId, setSelectedId] = useState(INITIAL_CATEGORY_ID);
  const selectedArt = PRO_ART.find(({ categoryId }) => categoryId === selectedId);

  return (
    <WallpaperScreen
      backIcon="close"
      background={selectedArt && <ProBackdrop art={selectedArt} />}
      bottom={
        <>
          <View aria-live="polite" style={styles.texts}>
            <Text role="heading" variant="title">
              {proUnlocked ? text.thanksTitle : text.name}
            </Text>
            <Text color="secondary">{proUnlocked ? text.thanksMessage : text.terms}</Text>
          </View>
          <ArtPicker selectedId={selectedId} onSelect={setSelectedId} />
          <View style={[styles.texts, styles.benefits]}>
            {BENEFITS.map(({ icon, label }) => (
              <View key={label} style={styles.benefit}>
                <Icon
                  name={proUnlocked ? "check_circle" : icon}
                  size={22}
                  color={proUnlocked ? "success" : "text"}
                />
                <Text style={styles.benefitLabel}>{label}</Text>
              </View>
            ))}
          </View>
          {proUnlocked ? (
            <Button label={common.continue} onPress={navigateBack} />
          ) : (
            <PurchaseControls />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  texts: { paddingHorizontal: spacing.xs },
  picker: { flexDirection: "row" },
  pickerItem: { flex: 1, padding: spacing.xs },
  benefits: { gap: 10, paddingBottom: spacing.xs },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitLabel: { flex: 1 },
});
