import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";
import { useMissingCountQuery } from "./queries";

const text = strings.backup;

export function MissingBanner(): ReactElement | null {
  const { data: missingCount = 0 } = useMissingCountQuery();
  if (missingCount === 0) return null;
  return (
    <Banner
      tone="warning"
      title={text.missingCount(missingCount)}
      message={text.missingMessage}
      action={{ label: text.showMissing, onPress: () => router.push("/backup/missing") }}
    />
  );
}
