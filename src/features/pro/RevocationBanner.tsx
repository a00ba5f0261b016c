import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { useAction } from "../../ui/useAction";
import { dismissRevocationNotice } from "./purchases";
import { useRevocationNoticeQuery } from "./queries";

export function RevocationBanner(): ReactElement | null {
  const runtime = useRuntime();
  const { data: notice } = useRevocationNoticeQuery();
  const text = strings.pro.revocation;
  const dismiss = useAction(() => dismissRevocationNotice(runtime), text.dismissFailed);
  if (!notice) return null;

  return (
    <Banner
      icon="lock"
      title={notice.themeName === null ? text.title : text.themeTitle(notice.themeName)}
      message={text.message}
      action={{ label: text.action, onPress: () => router.push("/purchase") }}
      onDismiss={dismiss.run}
    />
  );
}
