import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useRuntime } from "../../store/StoreProvider";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { IconButton } from "../../ui/IconButton";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Tag } from "../../ui/Tag";
import { useAction } from "../../ui/useAction";
import { useSnackbar } from "../../ui/useSnackbar";
import { usePermissionStatusesQuery } from "../permissions/queries";
import { grantPermission } from "../permissions/requestPermission";
import { useSettings } from "../settings/useSettings";
import {
  describeManualLocation,
  getManualLocation,
  type ManualLocation,
  setManualLocation,
} from "./manualLocation";
import { useLocationFixQuery } from "./queries";

const text = strings.location;

function PhoneLocationRow(): ReactElement {
  const runtime = useRuntime();
  const { data: fix } = useLocationFixQuery();
  const isGranted = usePermissionStatusesQuery().data?.location === "granted";
  const grant = useAction(
    () => grantPermission(runtime, "location"),
    strings.permissions.requestFailed,
  );
  const missingReason = isGranted ? text.phoneNoFix : text.phoneNotAllowed;

  return (
    <Row
      icon="my_location"
      title={text.phoneTitle}
      subtitle={fix ? text.coordinates(fix) : missingReason}
      tag={fix && <Tag label={text.inUse} />}
      action={
        !fix && (
          <Button
            isCompact
            variant="tonal"
            label={isGranted ? common.retry : text.usePhone}
            accessibilityLabel={isGranted ? common.retry : text.usePhoneLabel}
            isLoading={grant.isRunning}
            onPress={grant.run}
          />
        )
      }
    />
  );
}

function ManualLocationRow(): ReactElement {
  const runtime = useRuntime();
  const { showSnackbar } = useSnackbar();
  const { data: fix } = useLocationFixQuery();
  const location = getManualLocation(useSettings());
  const undo = useAction(
    (removed: ManualLocation | null) => setManualLocation(runtime, removed),
    text.saveFailed,
  );
  const remove = useAction(async () => {
    await setManualLocation(runtime, null);
    showSnackbar({
      message: text.removed,
      action: { label: common.undo, onPress: () => undo.run(location) },
    });
  }, text.saveFailed);

  return (
    <Row
      icon="location_city"
      title={text.manualTitle}
      subtitle={location ? describeManualLocation(location) : text.manualEmpty}
      tag={location && !fix && <Tag label={text.inUse} />}
      action={
        location && (
          <IconButton
            icon="delete"
            color="secondary"
            label={text.removeManual}
            onPress={remove.run}
          />
        )
      }
    />
  );
}

/** The two sources of the location, in order of precedence. */
export function LocationSources(): ReactElement {
  return (
    <Section note={text.precedenceNote}>
      <RowGroup>
        <PhoneLocationRow />
        <ManualLocationRow />
      </RowGroup>
    </Section>
  );
}
