import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";

import { addPhotoList } from "../../../dev/node/samplePhotos";
import { listOwnWallpapers, takeBackup } from "../../../test/support/mediaFixtures";
import { testComponents } from "../../../test/support/testComponents";
import { createTestRuntime, type TestRuntime } from "../../../test/support/testRuntime";
import { createRuntime } from "../../createRuntime";
import { DATABASE_NAME } from "../../storage/storage";
import type { Runtime } from "../../store/runtime";
import { UiProvider } from "../../ui/UiProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { RecoveryScreen } from "./RecoveryScreen";

const DAMAGED_BYTES = new Uint8Array(4096).fill(7);

let phone: TestRuntime["phone"];
let recoveredRuntime: Runtime | undefined;

beforeEach(async () => {
  const app = await createTestRuntime();
  phone = app.phone;
  await addPhotoList(app.runtime, "holiday", 2);
  phone.sharedStorage.addFile("Download/backup.json", JSON.stringify(takeBackup(app.runtime)));
  phone.killProcess();
  recoveredRuntime = undefined;
});

async function renderRecovery(): Promise<void> {
  const openRuntime = (): Promise<Runtime> => createRuntime(phone.services);
  const error: unknown = await openRuntime().catch((cause: unknown) => cause);
  render(
    <UiProvider components={testComponents}>
      <RecoveryScreen
        services={phone.services}
        error={error}
        openRuntime={openRuntime}
        onRecovered={(runtime) => (recoveredRuntime = runtime)}
      />
    </UiProvider>,
  );
}

async function press(...names: string[]): Promise<void> {
  for (const name of names) {
    const buttons = screen.getAllByRole("button", { name });
    fireEvent.press(buttons.reduce((_previous, button) => button));
    await act(() => phone.settle());
    await act(() => phone.settle());
  }
}

function listSetAsideDatabases(): Uint8Array[] {
  return phone.sql
    .listDatabaseNames()
    .filter((name) => name !== DATABASE_NAME)
    .map((name) => phone.sql.exportDatabase(name));
}

test("starting fresh keeps the unreadable database aside", async () => {
  phone.sql.importDatabase(DATABASE_NAME, DAMAGED_BYTES);
  await renderRecovery();

  await press("Start fresh", "Start fresh");

  expect(recoveredRuntime).toBeDefined();
  expect(listSetAsideDatabases()).toEqual([DAMAGED_BYTES]);
});

test("starting fresh keeps unreadable settings aside, and the library as it is", async () => {
  phone.keyValueStore.state.items.settings = "{damaged";
  await renderRecovery();

  await press("Start fresh", "Start fresh");

  expect(Object.values(phone.keyValueStore.state.items)).toContain("{damaged");
  expect(recoveredRuntime && listOwnWallpapers(recoveredRuntime)).toHaveLength(2);
});

test("with both parts unreadable, the second is offered after the first", async () => {
  phone.keyValueStore.state.items.settings = "{damaged";
  phone.sql.importDatabase(DATABASE_NAME, DAMAGED_BYTES);
  await renderRecovery();

  await press("Start fresh", "Start fresh");

  expect(screen.getByText("Wallvane can't read your library")).toBeOnTheScreen();
});

test("restoring a backup brings the setup back", async () => {
  phone.sql.importDatabase(DATABASE_NAME, DAMAGED_BYTES);
  phone.pickers.queueAnswer("document", "Download/backup.json");
  await renderRecovery();

  await press("Restore from a backup", "Restore", "Continue");

  expect(recoveredRuntime && listOwnWallpapers(recoveredRuntime)).toHaveLength(2);
});

test("a database that has become readable again is not set aside", async () => {
  jest.spyOn(phone.services.sql, "open").mockImplementationOnce(() => {
    throw new Error("database is locked");
  });
  await renderRecovery();

  await press("Start fresh", "Start fresh");

  expect(recoveredRuntime && listOwnWallpapers(recoveredRuntime)).toHaveLength(2);
});

test("a full disk offers only to try again", async () => {
  phone.sql.deleteDatabases();
  phone.sql.state.isDiskFull = true;
  await renderRecovery();
  expect(screen.queryByRole("button", { name: "Start fresh" })).toBeNull();

  phone.sql.state.isDiskFull = false;
  await press("Try again");

  expect(recoveredRuntime).toBeDefined();
});

test("a render error shows the error screen, which can try again", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const getText = jest.fn((): string => {
    throw new Error("Broken");
  });
  const Content = (): ReactElement => <Text>{getText()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  getText.mockReturnValue("Working");
  await press("Try again");

  expect(screen.getByText("Working")).toBeOnTheScreen();
});
