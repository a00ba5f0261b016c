import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Row";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { spacing } from "../../ui/tokens";
import { Touchable } from "../../ui/Touchable";
import type { ListSource } from "../library/sources";

interface ListCardProps {
  list: ListSource;
  onOpenMenu: (list: ListSource) => void;
}

export function ListCard({ list, onOpenMenu }: ListCardProps): ReactElement {
  const summary = strings.lists.summary(list.itemCount, list.mode);
  const hasPictures = list.thumbnails.length > 0;
  return (
    <Card>
      <Touchable
        aria-label={`${list.name}, ${summary}`}
        onPress={() => router.push(`/lists/${list.sourceId}`)}
        onLongPress={() => onOpenMenu(list)}
      >
        {hasPictures && <ThumbnailCollage sources={list.thumbnails} height={148} />}
        <Row
          title={list.name}
          subtitle={summary}
          icon={hasPictures ? undefined : "playlist_add"}
          style={styles.row}
        />
      </Touchable>
      <IconButton
        icon="more_vert"
        label={strings.lists.optionsOf(list.name)}
        color="secondary"
        onPress={() => onOpenMenu(list)}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 68, paddingRight: 56 },
  menuButton: { position: "absolute", right: spacing.xs, bottom: 10 },
});
