import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { MissingList } from "./MissingList";
import { useMissingWallpapersQuery } from "./queries";

export function MissingWallpapersScreen(): ReactElement {
  const { data: wallpapers, isError, refetch } = useMissingWallpapersQuery();
  const retry = useAction(refetch, strings.common.loadFailedTitle);

  function renderBody(): ReactElement {
    if (isError) return <ErrorState onRetry={retry.run} />;
    if (!wallpapers) return <LoadingState />;
    if (wallpapers.length > 0) return <MissingList wallpapers={wallpapers} hasFooter={false} />;
    return (
      <EmptyState icon="check_circle" iconColor="success" title={strings.backup.noneMissing} />
    );
  }

  return (
    <Screen title={strings.backup.missingTitle} body="list">
      {renderBody()}
    </Screen>
  );
}
