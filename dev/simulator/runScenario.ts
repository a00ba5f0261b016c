import type { Wallpaper } from "../../src/domain/wallpaper";
import { listChangeLog } from "../../src/storage/changeLog";
import type { Runtime } from "../../src/store/runtime";
import type { FakePhone } from "../fakePhone";
import { createHeadlessApp } from "../node/headlessApp";
import { createNodePhone } from "../node/nodePhone";
import { addPhotoList } from "../node/samplePhotos";
import { addTheme } from "../sampleData";
import type { Scenario, ScenarioEvent } from "./scenario";

export interface SimulatedChange {
  at: string;
  sourceId: string | null;
  /** Null if nothing was picked. */
  itemIndex: number | null;
  result: "ok" | "failed";
  error?: string;
}

export interface SimulationResult {
  changes: SimulatedChange[];
  wakeupCount: number;
  systemWriteCount: number;
  blockingDecodeCount: number;
  weatherRequestCount: number;
}

interface Setup {
  themeId: string;
  itemsBySourceId: Map<string, Wallpaper[]>;
  sourceIdsByRuleId: Map<string | null, string | undefined>;
}

async function storeSetup(runtime: Runtime, scenario: Scenario): Promise<Setup> {
  // The prefix keeps a scenario's lists apart from the built-in ones.
  const getListId = (sourceId: string): string => `scenario:${sourceId}`;
  const itemsBySourceId = new Map<string, Wallpaper[]>();
  for (const [sourceId, itemCount] of Object.entries(scenario.itemCountBySourceId)) {
    itemsBySourceId.set(sourceId, await addPhotoList(runtime, getListId(sourceId), itemCount));
  }
  if (scenario.location) {
    const { lat, lon } = scenario.location;
    await runtime.storage.settings.update({ manualLat: lat, manualLon: lon });
  }
  const theme = addTheme(
    runtime,
    scenario.rules.map(({ sourceId, intervalMin, ...rule }) => ({
      ...rule,
      sourceId: getListId(sourceId),
      ...(intervalMin && { intervalMin }),
    })),
  );
  const sourceIdsByRuleId = new Map(
    theme.rules.map(({ id, priority }) => [id, scenario.rules[priority]?.sourceId]),
  );
  return { themeId: theme.id, itemsBySourceId, sourceIdsByRuleId };
}

async function applyEvent(phone: FakePhone, setup: Setup, event: ScenarioEvent): Promise<void> {
  switch (event.type) {
    case "unlock":
      return phone.unlock();
    case "shake":
      return phone.shake();
    case "screenOff":
      return phone.turnScreenOff();
    case "screenOn":
      return phone.turnScreenOn();
    case "plug":
    case "unplug":
      return phone.setCharging(event.type === "plug");
    case "offline":
    case "online":
      phone.device.isOnline = event.type === "online";
      return;
    case "weather": {
      const { state } = phone.conditions;
      state.weatherState = event.state ?? state.weatherState;
      state.tempC = event.tempC ?? state.tempC;
      return;
    }
    case "light":
      return phone.setLight(event.lux);
    case "deleteFile": {
      const item = setup.itemsBySourceId.get(event.sourceId)?.[event.itemIndex];
      if (item) phone.disk.remove(item.uri);
      return;
    }
    case "killProcess":
      return phone.killProcess();
    case "reboot":
      return phone.reboot();
  }
}

function listChanges({ storage }: Runtime, setup: Setup): SimulatedChange[] {
  const itemIndexes = new Map<string | null, number>(
    [...setup.itemsBySourceId.values()].flatMap((items) =>
      items.map(({ id }, index) => [id, index] as const),
    ),
  );
  return listChangeLog(storage.database).map(({ at, ruleId, wallpaperId, result, error }) => ({
    at,
    sourceId: setup.sourceIdsByRuleId.get(ruleId) ?? null,
    itemIndex: itemIndexes.get(wallpaperId) ?? null,
    result,
    ...(error !== null && { error }),
  }));
}

/** Runs the real app on a fake phone. It sets this process's time zone to the scenario's. */
export async function runScenario(scenario: Scenario): Promise<SimulationResult> {
  const { startAt, endAt } = scenario;
  process.env.TZ = scenario.timeZone;
  const phone = await createNodePhone(createHeadlessApp, { startAtMs: startAt });
  const getRuntime = (): Promise<Runtime> => phone.getApp().getRuntime();
  const setup = await storeSetup(await getRuntime(), scenario);
  await phone.settle();

  const events = [...scenario.events].sort((first, second) => first.at - second.at);
  for (const event of events.filter(({ at }) => at === startAt)) {
    await applyEvent(phone, setup, event);
  }
  await (await getRuntime()).engine.activateTheme(setup.themeId);
  for (const event of events.filter(({ at }) => at > startAt && at <= endAt)) {
    // An event precedes the timers and alarms of its own instant.
    if (phone.getTime() < event.at) await phone.advanceTo(event.at - 1);
    phone.setTime(event.at);
    await applyEvent(phone, setup, event);
  }
  await phone.advanceTo(endAt);

  return {
    changes: listChanges(await getRuntime(), setup),
    wakeupCount: phone.alarms.state.wakeupCount,
    systemWriteCount: phone.wallpaper.state.callCount,
    blockingDecodeCount: phone.getBlockingDecodeCount(),
    weatherRequestCount: phone.conditions.state.requestCount,
  };
}
