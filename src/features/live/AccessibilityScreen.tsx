import { type ReactElement, useState } from "react";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { RowGroup } from "../../ui/Card";
import { navigateBack } from "../../ui/navigateBack";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";
import { useAction } from "../../ui/useAction";
import { useHasRoomForIllustration } from "../media/useHasRoomForIllustration";
import { usePermissionStatusesQuery } from "../permissions/queries";
import { PickerIllustration } from "./PickerIllustration";

const text = strings.live.accessibility;

function Disclosure(): ReactElement {
  return (
    <>
      <Section title={text.doesTitle}>
        <RowGroup>
          <Row icon="touch_app" title={text.tapsTitle} subtitle={text.tapsSubtitle} />
          <Row icon="timer" title={text.briefTitle} subtitle={text.briefSubtitle} />
        </RowGroup>
      </Section>
      <Section title={text.cannotTitle} note={text.optionalNote}>
        <RowGroup>
          <Row
            icon="visibility_off"
            title={text.otherAppsTitle}
            subtitle={text.otherAppsSubtitle}
          />
          <Row icon="shield" title={text.noDataTitle} subtitle={text.noDataSubtitle} />
        </RowGroup>
      </Section>
    </>
  );
}

/** Discloses what the accessibility service does, and asks for consent before system settings. */
export function AccessibilityScreen(): ReactElement {
  const { permissions } = useRuntime().services;
  const isGranted = usePermissionStatusesQuery().data?.accessibility === "granted";
  const hasRoom = useHasRoomForIllustration();
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const openSettings = useAction(async (page: "accessibility" | "appInfo") => {
    await permissions.openSettings(page);
    setHasOpenedSettings(true);
  }, text.openFailed);
  const openAccessibilitySettings = (): void => openSettings.run("accessibility");

  if (isGranted) {
    return (
      <Screen
        title={text.grantedTitle}
        subtitle={text.grantedMessage}
        footer={
          <>
            <Button label={common.done} onPress={navigateBack} />
            <Button
              variant="text"
              isCompact
              label={text.turnOff}
              onPress={openAccessibilitySettings}
            />
          </>
        }
      >
        {hasRoom && <PickerIllustration isGranted />}
        <Disclosure />
      </Screen>
    );
  }

  const restrictedBanner = (
    <Banner
      icon="lock"
      title={text.restrictedTitle}
      message={text.restrictedMessage}
      action={{ label: text.openAppInfo, onPress: () => openSettings.run("appInfo") }}
    />
  );
  return (
    <Screen
      title={text.title}
      subtitle={text.reason}
      footer={
        <>
          <Button label={text.agree} onPress={openAccessibilitySettings} />
          <Button variant="text" isCompact label={text.decline} onPress={navigateBack} />
        </>
      }
    >
      {hasOpenedSettings ? (
        <>
          <Banner tone="warning" title={text.stillOffTitle} message={text.stillOffMessage} />
          {restrictedBanner}
          <Disclosure />
        </>
      ) : (
        <>
          {hasRoom && <PickerIllustration isGranted={false} />}
          <Disclosure />
          {restrictedBanner}
        </>
      )}
    </Screen>
  );
}
