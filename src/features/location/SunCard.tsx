import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { starterAssets } from "../../../assets/starter";
import type { Coordinates } from "../../domain/fields";
import { getSunFields } from "../../domain/sun";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { useFormat } from "../format/useFormat";

const text = strings.location.sun;

/** Today's sun at `location`, which lets the user check that the location is right. */
export function SunCard({ location }: { location: Coordinates }): ReactElement {
  const { clock } = useRuntime().services;
  const { formatTime } = useFormat();
  const { isDay, sunrise, sunset } = getSunFields(clock.now(), location);
  const events = [
    { categoryId: "dawn", name: text.sunrise, time: sunrise },
    { categoryId: "dusk", name: text.sunset, time: sunset },
  ];

  return (
    <Section title={text.title}>
      {sunrise === null && sunset === null ? (
        <Card>
          <ThumbnailCollage sources={[starterAssets[isDay ? "clear" : "night"]?.image ?? null]} />
          <Row title={isDay ? text.polarDay : text.polarNight} />
        </Card>
      ) : (
        <Card style={styles.columns}>
          {events.map(({ categoryId, name, time }) => (
            <View key={name} style={styles.column}>
              <ThumbnailCollage sources={[starterAssets[categoryId]?.image ?? null]} />
              <Row title={time ? formatTime(Date.parse(time)) : text.notToday} subtitle={name} />
            </View>
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1 },
});
