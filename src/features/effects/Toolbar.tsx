import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { NEUTRAL_EFFECTS } from "../../domain/effects";
import { strings } from "../../i18n";
import { playHaptic } from "../../ui/haptics";
import { IconButton } from "../../ui/IconButton";
import { darkPalette, radius, sizes, spacing } from "../../ui/tokens";
import { type EffectDraft, useDraftSelector } from "./effectDraft";
import { type Tool, TOOL_ICONS, TOOLS } from "./tools";

/** A fraction, so that a cut-off button shows that the toolbar scrolls. */
const VISIBLE_TOOL_COUNT = 5.6;
const MAX_TOOL_WIDTH = 80;

interface ToolbarProps {
  draft: EffectDraft;
  selectedTool: Tool;
  onSelect: (tool: Tool) => void;
}

function ToolButton({
  draft,
  selectedTool,
  onSelect,
  tool,
}: ToolbarProps & { tool: Tool }): ReactElement {
  const isChanged = useDraftSelector(
    draft,
    ({ effects }) => tool !== "presets" && effects[tool] !== NEUTRAL_EFFECTS[tool],
  );
  const minWidth = Math.min(MAX_TOOL_WIDTH, useWindowDimensions().width / VISIBLE_TOOL_COUNT);
  const label = strings.editor.tools[tool];
  return (
    <View>
      <IconButton
        role="tab"
        variant="round"
        size={sizes.touchTarget}
        icon={TOOL_ICONS[tool]}
        label={label}
        caption={label}
        accessibilityHint={isChanged ? strings.editor.toolChanged : undefined}
        isSelected={tool === selectedTool}
        onPress={() => {
          playHaptic("tick");
          onSelect(tool);
        }}
        style={[styles.button, { minWidth }]}
      />
      {isChanged && <View style={styles.changeDot} />}
    </View>
  );
}

/** One tab for each effect. A dot marks those that are not neutral. */
export function Toolbar(props: ToolbarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      {TOOLS.map((tool) => (
        <ToolButton key={tool} tool={tool} {...props} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  button: { paddingHorizontal: spacing.xs },
  changeDot: {
    position: "absolute",
    top: 0,
    left: "50%",
    marginLeft: 11,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: darkPalette.background,
    backgroundColor: darkPalette.accent,
    pointerEvents: "none",
  },
});
