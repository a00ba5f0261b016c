import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { type EffectSet, NEUTRAL_EFFECTS } from "../../domain/effects";
import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import type { ImageSource } from "../../render/decodeImage";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { spacing } from "../../ui/tokens";
import { useSnackbar } from "../../ui/useSnackbar";
import { areEffectsEqual, type EffectDraft, useDraftSelector } from "./effectDraft";
import { Toolbar } from "./Toolbar";
import { ToolPanel } from "./ToolPanel";
import type { Tool } from "./tools";

const text = strings.editor;

interface EffectControlsProps {
  draft: EffectDraft;
  /** The picture that the presets are shown on. */
  source: ImageSource;
  saveButton: ReactNode;
}

function CompareButton({
  draft,
  isDisabled,
}: {
  draft: EffectDraft;
  isDisabled: boolean;
}): ReactElement {
  const isComparing = useDraftSelector(draft, (state) => state.isComparing);
  return (
    <IconButton
      variant="round"
      icon="compare"
      label={text.compare}
      isSelected={isComparing}
      isDisabled={isDisabled}
      onPressIn={() => {
        playHaptic("toggle");
        draft.setIsComparing(true);
      }}
      onPressOut={() => draft.setIsComparing(false)}
      accessibilityActions={[{ name: "activate", label: text.toggleOriginal }]}
      onAccessibilityAction={() => draft.setIsComparing(!isComparing)}
    />
  );
}

/** The controls that the Image Editor and Global Effects share. */
export function EffectControls({ draft, source, saveButton }: EffectControlsProps): ReactElement {
  const { showSnackbar } = useSnackbar();
  const [tool, setTool] = useState<Tool>("presets");
  // Remounts the panel, whose slider reads the draft only when it mounts.
  const [replacementCount, setReplacementCount] = useState(0);
  const isNeutral = useDraftSelector(draft, ({ effects }) =>
    areEffectsEqual(effects, NEUTRAL_EFFECTS),
  );

  function replaceEffects(effects: EffectSet): void {
    draft.updateEffects(effects);
    setReplacementCount((count) => count + 1);
  }

  function resetEffects(): void {
    const { effects } = draft.getState();
    replaceEffects(NEUTRAL_EFFECTS);
    showSnackbar({
      message: text.resetDone,
      action: { label: common.undo, onPress: () => replaceEffects(effects) },
    });
  }

  return (
    <>
      <ToolPanel key={replacementCount} draft={draft} source={source} tool={tool} />
      <Toolbar draft={draft} selectedTool={tool} onSelect={setTool} />
      <View style={styles.actions}>
        <CompareButton draft={draft} isDisabled={isNeutral} />
        <IconButton
          variant="round"
          icon="restart_alt"
          label={common.reset}
          isDisabled={isNeutral}
          onPress={resetEffects}
        />
        <View style={styles.save}>{saveButton}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  save: { flex: 1 },
});
