import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import type { PickedFile } from "../../services/media";
import { ButtonPair } from "../../ui/ButtonPair";
import { IconButton } from "../../ui/IconButton";
import { Surface } from "../../ui/palette";
import { useListContentStyle } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { Thumbnail } from "../../ui/Thumbnail";
import { radius, sizes, spacing } from "../../ui/tokens";
import { WizardPage } from "./WizardPage";

interface PhotosStepProps {
  files: readonly PickedFile[];
  isPicking: boolean;
  onPickMore: () => void;
  onRemove: (file: PickedFile) => void;
  onBack: () => void;
  onNext: () => void;
}

const text = strings.addWizard;

export function PhotosStep(props: PhotosStepProps): ReactElement {
  const { files, isPicking, onPickMore, onRemove, onBack, onNext } = props;
  const contentStyle = useListContentStyle({ hasFooter: true });
  const footer = (
    <ButtonPair
      secondary={{ icon: "add", label: text.addMore, isLoading: isPicking, onPress: onPickMore }}
      primary={{ label: strings.common.next, onPress: onNext }}
    />
  );
  return (
    <WizardPage
      stepNumber={2}
      title={text.photosTitle}
      subtitle={text.photosSubtitle(files.length)}
      body="list"
      onBack={onBack}
      footer={footer}
    >
      <FlashList
        data={files}
        numColumns={3}
        keyExtractor={({ uri }) => uri}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <Thumbnail
              source={item.uri}
              borderRadius={radius.tile}
              placeholderIcon="broken_image"
              style={styles.picture}
            />
            <Surface kind="wallpaper">
              <IconButton
                icon="close"
                variant="round"
                size={32}
                label={text.removePhoto(item.name)}
                onPress={() => onRemove(item)}
                style={styles.remove}
              />
            </Surface>
          </View>
        )}
        ListFooterComponent={
          <Text variant="caption" color="secondary" style={styles.note}>
            {text.photosNote}
          </Text>
        }
        contentContainerStyle={{ ...contentStyle, paddingHorizontal: spacing.md }}
      />
    </WizardPage>
  );
}

const styles = StyleSheet.create({
  cell: { padding: spacing.xs },
  picture: { aspectRatio: 9 / 16 },
  remove: {
    position: "absolute",
    top: spacing.xs,
    right: spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
  },
  note: { padding: spacing.md },
});
