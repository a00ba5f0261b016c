import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Tag } from "../../ui/Tag";
import { Thumbnail } from "../../ui/Thumbnail";
import { spacing } from "../../ui/tokens";
import { PRO_COVERS } from "../pro/proArt";

/** The production content of the ad slot: an ad for Pro, which needs no network. */
export function HouseAd(): ReactElement {
  const { ad, name } = strings.pro;
  return (
    <Card>
      <Row
        leading={
          <View style={styles.covers}>
            {PRO_COVERS.slice(-3).map((cover, index) => (
              <Thumbnail key={index} source={cover} width={30} height={56} borderRadius={8} />
            ))}
          </View>
        }
        title={name}
        subtitle={ad.message}
        tag={<Tag label={ad.tag} color="secondary" />}
        aria-label={ad.label}
        onPress={() => router.push("/purchase")}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.md },
  covers: { flexDirection: "row", gap: 3 },
});
