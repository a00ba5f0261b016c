import { router } from "expo-router";
import type { ReactElement } from "react";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";
import type { ButtonProps } from "../../ui/Button";
import { useFormat } from "../format/useFormat";
import { openSource } from "./openSource";

const text = strings.home;

interface FailureBannerProps {
  status: EngineStatus;
  onRetry: () => void;
}

function getRemedy({ status: { failure, activeTheme }, onRetry }: FailureBannerProps): ButtonProps {
  const rule = activeTheme?.rules.find(({ id }) => id === failure?.ruleId);
  if (!rule) return { label: text.openLibrary, onPress: () => router.navigate("/library") };
  return failure?.failureCode === "sourceEmpty"
    ? { label: text.addPictures, onPress: () => openSource(rule) }
    : { label: text.tryAgain, onPress: onRetry };
}

/** The latest failure with its remedy. A change that waits for the picker has its own banner. */
export function FailureBanner(props: FailureBannerProps): ReactElement | null {
  const { formatDayAndTime } = useFormat();
  const { failure, pendingChange } = props.status;
  if (!failure?.failureCode || pendingChange) return null;
  return (
    <Banner
      tone="error"
      title={text.failedAt(formatDayAndTime(Date.parse(failure.at)))}
      message={strings.history.failures[failure.failureCode]}
      action={getRemedy(props)}
    />
  );
}
