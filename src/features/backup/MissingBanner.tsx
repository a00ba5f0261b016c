import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";

const text = strings.backup;

export function MissingBanner({ missingCount }: { missingCount: number }): ReactElement {
  return (
    <Banner
      tone="warning"
      title={text.missingCount(missingCount)}
      message={text.missingMessage}
      action={{ label: text.showMissing, onPress: () => router.push("/backup/missing") }}
    />
  );
}
