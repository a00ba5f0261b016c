import { type ReactElement, useMemo, useState } from "react";

import { strings } from "../../i18n";
import { useLocationQuery } from "../../store/queries";
import { useRuntime } from "../../store/StoreProvider";
import { RowGroup } from "../../ui/Card";
import { EmptyState } from "../../ui/EmptyState";
import { navigateBack } from "../../ui/navigateBack";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { TextField } from "../../ui/TextField";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { type City, searchCities } from "./citySearch";
import { LocationSources } from "./LocationSources";
import { describeManualLocation, type ManualLocation, setManualLocation } from "./manualLocation";
import { parseCoordinates } from "./parseCoordinates";
import { SunCard } from "./SunCard";

const text = strings.location;

function toManualLocation({ lat, lon, name, regionName }: City): ManualLocation {
  return { lat, lon, name: text.cityLabel(name, regionName) };
}

interface CityResultsProps {
  cities: City[];
  onChoose: (location: ManualLocation) => void;
}

function CityResults({ cities, onChoose }: CityResultsProps): ReactElement {
  if (cities.length === 0) {
    return (
      <EmptyState
        icon="travel_explore"
        title={text.noResultsTitle}
        message={text.noResultsMessage}
      />
    );
  }
  return (
    <Section note={text.credit}>
      <RowGroup>
        {cities.map((city) => (
          <Row
            key={`${city.lat},${city.lon}`}
            icon="location_on"
            title={city.name}
            subtitle={`${city.regionName} · ${text.coordinates(city)}`}
            aria-label={text.cityLabel(city.name, city.regionName)}
            accessibilityHint={text.coordinates(city)}
            onPress={() => onChoose(toManualLocation(city))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LocationScreen(): ReactElement {
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  const { data: currentLocation } = useLocationQuery();
  const [query, setQuery] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsed = parseCoordinates(query);
  const isQueryEmpty = query.trim() === "";
  const isCityQuery = parsed === null && !isQueryEmpty;
  const cities = useMemo(() => (isCityQuery ? searchCities(query) : []), [isCityQuery, query]);
  const typedLocation = parsed?.coordinates && { ...parsed.coordinates, name: null };
  // Half-typed coordinates are unreadable, so that message is a hint until they are submitted.
  const isIncomplete = parsed?.error === "unreadable" && !wasSubmitted;

  const save = useAction(async (location: ManualLocation) => {
    await setManualLocation(runtime, location);
    const name = describeManualLocation(location);
    const hasFix = runtime.storage.locationFix.get() !== null;
    showSnackbar({ message: hasFix ? text.savedAsFallback(name) : text.saved(name) });
    navigateBack();
  }, text.saveFailed);

  function submitQuery(): void {
    if (typedLocation) save.run(typedLocation);
    else setWasSubmitted(true);
  }

  return (
    <Screen title={text.title} subtitle={text.subtitle}>
      <Section note={isIncomplete ? text.coordinateErrors.unreadable : undefined}>
        <TextField
          icon="search"
          label={text.searchLabel}
          placeholder={text.searchPlaceholder}
          value={query}
          error={parsed?.error && !isIncomplete ? text.coordinateErrors[parsed.error] : null}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={(nextQuery) => {
            setQuery(nextQuery);
            setWasSubmitted(false);
          }}
          onSubmitEditing={submitQuery}
        />
      </Section>
      {isQueryEmpty && <LocationSources />}
      {isQueryEmpty && currentLocation && <SunCard location={currentLocation} />}
      {isCityQuery && <CityResults cities={cities} onChoose={save.run} />}
      {typedLocation && (
        <RowGroup>
          <Row
            hasChevron
            icon="pin_drop"
            title={text.useCoordinates}
            subtitle={text.coordinates(typedLocation)}
            onPress={submitQuery}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
