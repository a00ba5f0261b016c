import { fireEvent, screen, within } from "@testing-library/react-native";

import { addList, addTheme, type RuleFields } from "../../../../dev/sampleData";
import { renderApp } from "../../../../test/support/renderApp";
import { createTestRuntime, type TestRuntime } from "../../../../test/support/testRuntime";
import { MAX_RULE_COUNT } from "../../../domain/limits";
import { getTheme } from "../../../storage/themes";
import { DEFAULT_CONDITIONS } from "../../rules/ruleDraft";

const ALWAYS_RULE: RuleFields = { sourceType: "category", sourceId: "clear" };
const CHARGING_RULE: RuleFields = {
  condition: DEFAULT_CONDITIONS.charging,
  sourceType: "category",
  sourceId: "storm",
};

async function renderEditor(
  rules: readonly RuleFields[],
  arrange?: (testRuntime: TestRuntime) => unknown,
) {
  const testRuntime = await createTestRuntime();
  const { id } = addTheme(testRuntime.runtime, rules);
  await arrange?.(testRuntime);
  const app = await renderApp(`/themes/edit?themeId=${id}`, testRuntime);
  const getStoredTheme = () => getTheme(app.runtime.storage.database, id);
  return {
    ...app,
    getStoredTheme,
    pressLabel: (label: string) => app.press(screen.getByLabelText(label)),
    pressText: (text: string) => app.press(screen.getByText(text)),
    /** Closes the rule sheet, saves the theme and returns its first stored rule. */
    saveRule: async () => {
      await app.press("Done");
      await app.press("Save");
      return getStoredTheme()?.rules[0];
    },
  };
}

describe("Theme Editor", () => {
  test.each([
    ["  ", "Give the theme a name."],
    ["x".repeat(41), "Use 40 characters or fewer."],
  ])("refuses the name %j at its field", async (name, expectedError) => {
    const { press, getStoredTheme } = await renderEditor([ALWAYS_RULE]);
    fireEvent.changeText(screen.getByLabelText("Name"), name);
    await press("Save");

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getStoredTheme()?.name).toBe("My theme");
  });

  test("saves the trimmed name and the target", async () => {
    const { press, pressLabel, getStoredTheme } = await renderEditor([ALWAYS_RULE]);
    fireEvent.changeText(screen.getByLabelText("Name"), " My sky ");
    await pressLabel("Lock");
    await press("Save");
    expect(getStoredTheme()).toMatchObject({ name: "My sky", target: "lock" });
  });

  test("moves the Now tag when another rule starts to match", async () => {
    const { phone, perform } = await renderEditor([CHARGING_RULE, ALWAYS_RULE]);
    const getNowTag = (name: string) =>
      within(screen.getByRole("button", { name })).queryByText("Now");
    expect(getNowTag("Always → Clear")).toBeOnTheScreen();
    await perform(() => phone.setCharging(true));
    expect(getNowTag("Charging → Storm")).toBeOnTheScreen();
    expect(getNowTag("Always → Clear")).toBeNull();
  });

  test("warns about a rule below an Always rule until it is moved above", async () => {
    const { perform } = await renderEditor([ALWAYS_RULE, CHARGING_RULE]);
    expect(screen.getByText(/Never applies/)).toBeOnTheScreen();

    fireEvent(screen.getByLabelText("Reorder Charging → Storm"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    });
    await perform();
    expect(screen.queryByText(/Never applies/)).toBeNull();
  });

  test("Undo restores a deleted rule at its index", async () => {
    const { press, pressText } = await renderEditor([CHARGING_RULE, ALWAYS_RULE]);
    await pressText("Charging → Storm");
    await press("Delete rule");
    expect(screen.queryByText("Charging → Storm")).toBeNull();

    await press("Undo");
    expect(screen.getAllByText(/→/)[0]).toHaveTextContent("Charging → Storm");
  });

  test("asks before leaving with unsaved changes", async () => {
    const { press, pressLabel } = await renderEditor([ALWAYS_RULE]);
    await pressLabel("Lock");
    await press("Back");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("names the limit of rules", async () => {
    const { pressText } = await renderEditor(Array(MAX_RULE_COUNT).fill(CHARGING_RULE));
    await pressText("Add rule");
    expect(screen.getByText(/A theme can have up to 100 rules/)).toBeOnTheScreen();
  });

  test("tries the unsaved draft", async () => {
    const { press, pressText, pressLabel, getStoredTheme } = await renderEditor([ALWAYS_RULE]);
    await pressText("Always → Clear");
    await pressLabel("Fog, category");
    await press("Done");
    await press("Try");

    expect(screen.getByTestId("rule-picture").props.source).toMatch(/fog\.webp$/);
    expect(getStoredTheme()?.rules[0]?.sourceId).toBe("clear");
  });
});

describe("editing the active theme", () => {
  const activateTheme = ({ runtime }: TestRuntime) => runtime.engine.activateTheme("my-theme");

  test("a Pro category leads to Purchase, and is not saved without it", async () => {
    const editor = await renderEditor([ALWAYS_RULE], activateTheme);
    await editor.pressText("Always → Clear");
    await editor.pressLabel("Space, category");

    expect(await editor.saveRule()).toMatchObject({ sourceId: "clear" });
    expect(editor.getPathname()).toBe("/purchase");
  });

  test("a new trigger asks for its permission", async () => {
    const editor = await renderEditor([ALWAYS_RULE], activateTheme);
    await editor.pressText("Always → Clear");
    await editor.pressLabel("On unlock");

    expect(await editor.saveRule()).toMatchObject({ triggers: ["unlock"] });
    expect(editor.phone.permissions.state.requestedNames).toEqual(["notifications"]);
  });

  test("its last rule cannot be removed", async () => {
    const { press, pressText, getStoredTheme } = await renderEditor([ALWAYS_RULE], activateTheme);
    await pressText("Always → Clear");
    await press("Delete rule");
    await press("Save");

    expect(screen.getByText("The active theme needs at least one rule.")).toBeOnTheScreen();
    expect(getStoredTheme()?.rules).toHaveLength(1);
  });
});

describe("Rule Editor", () => {
  async function renderNewRule(typeName: string, arrange?: (testRuntime: TestRuntime) => unknown) {
    const editor = await renderEditor([], arrange);
    await editor.pressText("Add rule");
    await editor.pressLabel(typeName);
    return editor;
  }

  test("shows a temperature in °F and stores it in °C", async () => {
    const { perform, saveRule } = await renderNewRule("Temperature", ({ runtime }) =>
      runtime.storage.settings.update({ unit: "F" }),
    );
    // The native slider counts from the minimum, -5 °F.
    fireEvent(screen.getByRole("slider"), "valueChange", 86 + 5);
    await perform();

    expect(screen.getByText("When it is 86 °F or warmer, show Clear")).toBeOnTheScreen();
    expect((await saveRule())?.condition.params).toEqual({ below: false, tempC: 30 });
  });

  test("shows the live light reading", async () => {
    const { phone, perform } = await renderNewRule("Room light");
    await perform(() => phone.setLight(42));
    expect(screen.getByText("Now: 42 lux")).toBeOnTheScreen();
  });

  test("refuses a time window that ends when it starts", async () => {
    const { press, perform } = await renderNewRule("Time");
    await press("To: 12:00");
    fireEvent.changeText(screen.getByTestId("time-picker"), "06:00");
    await perform();
    await press("Done");

    expect(screen.getAllByText("The end must differ from the start.")[0]).toBeOnTheScreen();
    expect(screen.getByText("Done")).toBeOnTheScreen();
  });

  test("keeps a chosen day valid when the month changes", async () => {
    const { press, pressLabel, saveRule } = await renderNewRule("Date range");
    await press("To: 31 Aug");
    await pressLabel("April");
    await press("Use 30 April");
    expect((await saveRule())?.condition.params).toMatchObject({ to: { day: 30, month: 4 } });
  });

  test("takes at most two more conditions", async () => {
    const { press, pressLabel, saveRule } = await renderNewRule("Charging");
    for (const typeName of ["Low battery", "Dark mode"]) {
      await press("Add another condition");
      await pressLabel(typeName);
    }
    expect(screen.queryByText("Add another condition")).toBeNull();
    expect((await saveRule())?.extraConditions).toEqual([
      DEFAULT_CONDITIONS.battery,
      DEFAULT_CONDITIONS.darkMode,
    ]);
  });

  test("a rule on a list starts with the list's mode", async () => {
    const { pressLabel, saveRule } = await renderNewRule("Always", ({ runtime }) =>
      addList(runtime, "trips", [], { name: "Trips", mode: "ordered" }),
    );
    await pressLabel("Trips, list");
    expect(await saveRule()).toMatchObject({ sourceId: "trips", order: "ordered" });
  });

  test("stores a custom interval", async () => {
    const { press, saveRule } = await renderNewRule("Always");
    await press("Custom");
    fireEvent.changeText(screen.getByLabelText("Every"), "1,5");
    await press("OK");
    expect((await saveRule())?.intervalMin).toBe(90);
  });

  test("without a location, links to its setting and keeps the rule", async () => {
    const { press } = await renderNewRule("Weather");
    await press("Set location");
    expect(screen.queryByTestId("sheet")).toBeNull();

    await press("Back");
    expect(screen.getByText("When it rains, show Clear")).toBeOnTheScreen();
  });

  test("without a light sensor, offers day or night instead", async () => {
    const { press } = await renderNewRule("Room light", ({ phone }) => {
      phone.device.hasLightSensor = false;
    });
    await press("Use day or night instead");
    expect(screen.getByText("When it is night, show Clear")).toBeOnTheScreen();
  });
});
