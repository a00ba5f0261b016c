import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { useForegroundTask } from "../../store/useForegroundTask";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ErrorState } from "../../ui/ErrorState";
import { LoadingState } from "../../ui/LoadingState";
import { Screen } from "../../ui/Screen";
import { useAction } from "../../ui/useAction";
import { HelpButton } from "../help/HelpButton";
import { ILLUSTRATION_PICTURES } from "../media/illustrations";
import { DirectoryCard } from "./DirectoryCard";
import { detectLostAccess } from "./directoryOperations";
import { useDirectoriesQuery } from "./queries";

const text = strings.directories;

function openWizard(): void {
  router.push({ pathname: "/add", params: { type: "directory" } });
}

export function DirectoriesScreen(): ReactElement {
  const { data: directories, isError, refetch } = useDirectoriesQuery();
  const retry = useAction(refetch, strings.common.loadFailedTitle);
  useForegroundTask("Directory access check", detectLostAccess);

  function renderBody(): ReactElement | ReactElement[] {
    if (isError) return <ErrorState onRetry={retry.run} />;
    if (!directories) return <LoadingState />;
    if (directories.length === 0) {
      return (
        <EmptyState
          pictures={ILLUSTRATION_PICTURES}
          title={text.emptyTitle}
          message={text.emptyMessage}
        />
      );
    }
    return directories.map((directory) => (
      <DirectoryCard key={directory.id} directory={directory} />
    ));
  }

  return (
    <Screen
      title={text.title}
      subtitle={directories?.length ? text.subtitle : undefined}
      actions={<HelpButton topic="directories" />}
      footer={<Button icon="create_new_folder" label={text.add} onPress={openWizard} />}
    >
      {renderBody()}
    </Screen>
  );
}
