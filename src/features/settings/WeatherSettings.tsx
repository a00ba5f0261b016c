import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_WEATHER_INTERVAL_MIN, MIN_WEATHER_INTERVAL_MIN } from "../../domain/limits";
import { type Settings, temperatureUnitSchema } from "../../domain/settings";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { RowGroup } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { Slider } from "../../ui/Slider";
import { useReportFailure } from "../../ui/useReportFailure";
import { describeManualLocation, getManualLocation } from "../location/manualLocation";
import { useLocationFixQuery } from "../location/queries";
import { describeInterval } from "../rules/intervals";
import { useSettings } from "./useSettings";

const text = strings.settings;
const INTERVAL_STEP_MIN = 15;
const UNIT_OPTIONS = temperatureUnitSchema.options.map((value) => ({
  value,
  label: text.units[value],
}));

export function WeatherSettings(): ReactElement {
  const { storage } = useRuntime();
  const reportFailure = useReportFailure();
  const settings = useSettings();
  const { data: fix } = useLocationFixQuery();
  const manualLocation = getManualLocation(settings);
  const manualName = manualLocation
    ? describeManualLocation(manualLocation)
    : strings.location.notSet;

  // Not an action, which would drop a change made while the previous one is being written.
  function updateSettings(patch: Partial<Settings>): void {
    storage.settings.update(patch).catch((cause: unknown) => reportFailure(cause, text.saveFailed));
  }

  return (
    <Section title={text.weatherSection} note={text.weatherNote}>
      <RowGroup>
        <Row
          hasChevron
          icon="location_on"
          title={strings.location.title}
          subtitle={fix ? strings.location.phoneTitle : manualName}
          onPress={() => router.push("/settings/location")}
        />
        <Row
          icon="thermostat"
          title={text.unit}
          action={
            <View style={styles.unitControl}>
              <SegmentedControl
                isInCard
                label={text.unit}
                options={UNIT_OPTIONS}
                value={settings.unit}
                onValueChange={(unit) => updateSettings({ unit })}
              />
            </View>
          }
        />
        <Slider
          icon="sync"
          label={text.weatherInterval}
          value={settings.weatherIntervalMin}
          minimumValue={MIN_WEATHER_INTERVAL_MIN}
          maximumValue={MAX_WEATHER_INTERVAL_MIN}
          step={INTERVAL_STEP_MIN}
          formatValue={describeInterval}
          onSlidingComplete={(weatherIntervalMin) => updateSettings({ weatherIntervalMin })}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 120 },
});
