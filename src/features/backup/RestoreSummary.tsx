import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import { MissingList } from "./MissingList";
import { useMissingWallpapersQuery } from "./queries";
import type { RestoreResult } from "./restoreBackup";

interface RestoreSummaryProps {
  result: RestoreResult;
  onDone: () => void;
}

const text = strings.backup;

export function RestoreSummary({ result, onDone }: RestoreSummaryProps): ReactElement {
  const { lockedThemeName, queuedCategoryIds } = result;
  const { data: missingWallpapers = [] } = useMissingWallpapersQuery();
  const hasMissing = missingWallpapers.length > 0;
  const notices = (
    <>
      {lockedThemeName !== null && (
        <Banner tone="warning" icon="lock" message={text.proThemeInactive(lockedThemeName)} />
      )}
      {queuedCategoryIds.length > 0 && (
        <Banner icon="download" message={text.downloading(queuedCategoryIds.length)} />
      )}
    </>
  );
  return (
    <Screen
      title={text.restoredTitle}
      subtitle={hasMissing ? text.restoredMessage : undefined}
      backIcon="close"
      onBack={onDone}
      body={hasMissing ? "list" : "scroll"}
      footer={<Button label={strings.common.done} onPress={onDone} />}
    >
      {hasMissing ? (
        <MissingList wallpapers={missingWallpapers} header={notices} hasFooter />
      ) : (
        <>
          <EmptyState pictures={ILLUSTRATION_PICTURES} title={text.restoredMessage} />
          {notices}
        </>
      )}
    </Screen>
  );
}
