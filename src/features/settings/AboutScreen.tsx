import type { ReactElement } from "react";

import { coverAssets } from "../../../assets/covers";
import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Card, RowGroup } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { useAction } from "../../ui/useAction";

const text = strings.settings.about;

const COVERS = ["dawn", "clear", "rain", "dusk", "night"].map((id) => coverAssets[id] ?? null);

const CREDITS = [
  { ...text.credits.weather, icon: "partly_cloudy_day", url: "https://www.met.no/en" },
  { ...text.credits.cities, icon: "location_city", url: "https://www.geonames.org" },
  { ...text.credits.license, icon: "license", url: "https://creativecommons.org/licenses/by/4.0/" },
  { ...text.credits.sun, icon: "wb_twilight", url: "https://github.com/mourner/suncalc" },
] as const;

export function AboutScreen(): ReactElement {
  const { phone } = useRuntime().services;
  const openLink = useAction((url: string) => phone.openUrl(url), text.linkFailed);

  return (
    <Screen title={text.title}>
      <Card>
        <ThumbnailCollage sources={COVERS} />
        <Row
          title={text.appName}
          subtitle={strings.common.tagline}
          value={text.version(phone.appVersion)}
        />
      </Card>
      <Section title={text.privacySection}>
        <RowGroup>
          <Row icon="shield" {...text.privacy.account} />
          <Row icon="cloud" {...text.privacy.weather} />
          <Row icon="download" {...text.privacy.downloads} />
          <Row icon="credit_card" {...text.privacy.purchases} />
        </RowGroup>
      </Section>
      <Section title={text.creditsSection}>
        <RowGroup>
          {CREDITS.map(({ url, ...rowProps }) => (
            <Row
              key={url}
              role="link"
              trailing={<Icon name="open_in_new" size={20} color="secondary" />}
              onPress={() => openLink.run(url)}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
