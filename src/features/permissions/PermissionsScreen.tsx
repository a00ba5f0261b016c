import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { RowGroup } from "../../ui/Card";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

import { HelpButton } from "../help/HelpButton";
import { BatteryGuide } from "./BatteryGuide";
import { PermissionRow } from "./PermissionRow";
import { usePermissionStatusesQuery } from "./queries";

export function PermissionsScreen(): ReactElement {
  const text = strings.permissions;
  const { data: statuses, isError, refetch } = usePermissionStatusesQuery();

  return (
    <Screen
      title={text.title}
      subtitle={text.subtitle}
      actions={<HelpButton topic="permissions" />}
    >
      {!statuses && (isError ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
      {statuses && (
        <>
          <Section title={text.featuresSection}>
            <RowGroup>
              <PermissionRow name="location" status={statuses.location} />
              <PermissionRow name="media" status={statuses.media} />
              <PermissionRow name="accessibility" status={statuses.accessibility} />
            </RowGroup>
          </Section>
          <Section title={text.backgroundSection}>
            <RowGroup>
              <PermissionRow name="notifications" status={statuses.notifications} />
              <PermissionRow name="battery" status={statuses.battery} />
            </RowGroup>
          </Section>
          <BatteryGuide />
        </>
      )}
    </Screen>
  );
}
