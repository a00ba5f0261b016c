import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { ButtonRow } from "../../ui/ButtonRow";
import { playHaptic } from "../../ui/haptics";
import { navigateBack } from "../../ui/navigateBack";
import { usePalette } from "../../ui/palette";
import { Screen } from "../../ui/Screen";
import { radius, spacing } from "../../ui/tokens";
import { useUiComponents } from "../../ui/useUiComponents";
import { StepCard } from "./StepCard";
import type { Tutorial } from "./tutorials";

interface HelpStepsProps {
  tutorial: Tutorial;
  onWatchVideo: () => void;
}

export function HelpSteps({
  tutorial: { title, cards },
  onWatchVideo,
}: HelpStepsProps): ReactElement {
  const { Pager } = useUiComponents();
  const palette = usePalette();
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === cards.length - 1;

  function showCard(index: number): void {
    if (index !== cardIndex) playHaptic("tick");
    setCardIndex(index);
  }

  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-live="polite"
        aria-label={strings.help.step(cardIndex + 1, cards.length)}
        style={styles.dots}
      >
        {cards.map(({ id }, index) => (
          <View
            key={id}
            style={[
              styles.dot,
              index === cardIndex && styles.currentDot,
              { backgroundColor: index === cardIndex ? palette.accent : palette.control },
            ]}
          />
        ))}
      </View>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="play_arrow"
          label={strings.help.watchVideo}
          onPress={onWatchVideo}
        />
        <Button
          label={isLastCard ? strings.common.done : strings.common.next}
          onPress={isLastCard ? navigateBack : () => showCard(cardIndex + 1)}
          style={styles.primaryButton}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} backIcon="close" body="list" footer={footer}>
      <Pager pageIndex={cardIndex} onPageChange={showCard} style={styles.pager}>
        {cards.map((card, index) => (
          <StepCard key={card.id} card={card} index={index} />
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  dots: { flexDirection: "row", alignSelf: "center", gap: 6, paddingBottom: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  currentDot: { width: 24 },
  primaryButton: { flexGrow: 1 },
});
