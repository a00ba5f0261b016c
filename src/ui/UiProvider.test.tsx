import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement, ReactNode } from "react";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { UserError } from "../domain/errors";
import { ReorderList } from "./ReorderList";
import { Row } from "./Row";
import { Screen } from "./Screen";
import { Sheet } from "./Sheet";
import { SwitchRow } from "./Switch";
import { UiProvider } from "./UiProvider";
import { useAction } from "./useAction";
import { useDialogs } from "./useDialogs";
import { useDiscardGuard } from "./useDiscardGuard";
import { useSnackbar } from "./useSnackbar";

const components = { TimePicker: () => null, Pager: () => null };

function wrapper({ children }: { children: ReactNode }): ReactElement {
  return <UiProvider components={components}>{children}</UiProvider>;
}

async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("useAction", () => {
  test("ignores a second call while the first is running", () => {
    const save = jest.fn(() => new Promise(() => {}));
    const { result } = renderHook(() => useAction(save, "Couldn't save."), { wrapper });

    act(() => {
      result.current.run();
      result.current.run();
    });

    expect(save).toHaveBeenCalledTimes(1);
  });

  test.each([
    [new Error("SQLITE_FULL"), "Couldn't save."],
    [new UserError("That name is taken."), "That name is taken."],
  ])("logs %p and shows %p", async (error, expectedMessage) => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const save = (): Promise<void> => Promise.reject(error);
    const { result } = renderHook(() => useAction(save, "Couldn't save."), { wrapper });

    await act(async () => result.current.run());

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining("Couldn't save."), error);
  });
});

test("a snackbar action runs and hides the snackbar", async () => {
  const onPress = jest.fn();
  const { result } = renderHook(useSnackbar, { wrapper });
  act(() =>
    result.current.showSnackbar({ message: "Deleted", action: { label: "Undo", onPress } }),
  );

  await pressButton("Undo");

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Deleted")).toBeNull();
});

describe("promptText", () => {
  function submitPrompt(text: string): Promise<string | null> {
    const { result } = renderHook(useDialogs, { wrapper });
    let answer: Promise<string | null> = Promise.resolve(null);
    act(() => {
      answer = result.current.promptText({ title: "New list", label: "Name", maxLength: 5 });
    });
    fireEvent.changeText(screen.getByLabelText("Name"), text);
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    return answer;
  }

  test("resolves with the trimmed text", async () => {
    await expect(submitPrompt("  Trips ")).resolves.toBe("Trips");
  });

  test("keeps text that is too long and names the limit", async () => {
    const answer = submitPrompt("Holidays");

    expect(screen.getByRole("alert")).toHaveTextContent("Use 5 characters or fewer.");
    expect(screen.getByDisplayValue("Holidays")).toBeOnTheScreen();
    await pressButton("Cancel");
    await expect(answer).resolves.toBeNull();
  });
});

test("an edited sheet stays open when the user keeps editing", async () => {
  const onClose = jest.fn();
  render(<Sheet isDirty title="Rule" onClose={onClose} />, { wrapper });

  fireEvent(screen.getByTestId("sheet"), "accessibilityEscape");
  await pressButton("Keep editing");

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByText("Rule")).toBeOnTheScreen();
});

test("a switch row is one switch that reports the opposite value", () => {
  const onValueChange = jest.fn();
  render(<SwitchRow title="On unlock" value onValueChange={onValueChange} />, { wrapper });

  fireEvent.press(screen.getByRole("switch", { name: "On unlock", checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

describe("ReorderList", () => {
  function renderList(itemCount: number): jest.Mock {
    const onReorder = jest.fn();
    render(
      <ReorderList
        items={Array.from({ length: itemCount }, (_, index) => `Item ${index}`)}
        getKey={(item) => item}
        getLabel={(item) => item}
        renderItem={(item) => <Row title={item} />}
        onReorder={onReorder}
      />,
      { wrapper },
    );
    return onReorder;
  }

  test("drops a dragged row at the nearest index", () => {
    const onReorder = renderList(4);

    act(() =>
      fireGestureHandler(getByGestureTestId("reorder-0"), [
        { translationY: 0 },
        { translationY: 80 },
        { translationY: 160 },
      ]),
    );

    expect(onReorder).toHaveBeenCalledWith(0, 2);
  });

  test("moves a row with a screen-reader action", () => {
    const onReorder = renderList(4);

    fireEvent(screen.getByLabelText("Reorder Item 2"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });

    expect(onReorder).toHaveBeenCalledWith(2, 1);
  });

  test("mounts under 50 of 10,000 rows", () => {
    renderList(10_000);

    expect(screen.getAllByText(/^Item/).length).toBeLessThan(50);
  });
});

describe("useDiscardGuard", () => {
  function EditedForm(): ReactElement {
    const { allowLeave } = useDiscardGuard(true);
    function saveForm(): void {
      allowLeave();
      router.back();
    }
    return (
      <Screen title="Form">
        <Row title="Save" onPress={saveForm} />
      </Screen>
    );
  }

  beforeEach(() => {
    renderRouter({ _layout: () => <Stack />, index: () => null, form: EditedForm }, { wrapper });
    act(() => router.push("/form"));
  });

  test.each([
    ["Keep editing", "/form"],
    ["Discard", "/"],
  ])("Back, then %p, ends on %s", async (answer, expectedPathname) => {
    await pressButton("Back");
    await pressButton(answer);

    expect(screen).toHavePathname(expectedPathname);
  });

  test("leaves without a question after allowLeave", async () => {
    await pressButton("Save");

    expect(screen).toHavePathname("/");
  });
});
