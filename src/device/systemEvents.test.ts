import { registerSystemEventTask } from "./systemEvents";

const mockTaskProviders = new Map<string, () => unknown>();
const mockTasksAtDelivery: unknown[] = [];

jest.mock("react-native", () => ({
  AppRegistry: {
    registerHeadlessTask: (name: string, provider: () => unknown) =>
      mockTaskProviders.set(name, provider),
  },
}));
jest.mock("../../modules/system-events", () => ({
  HEADLESS_TASK_NAME: "task",
  nativeSystemEvents: {
    startDelivery: async () => mockTasksAtDelivery.push(mockTaskProviders.get("task")?.()),
  },
}));

test("queued events are released only after the task is registered", () => {
  const handleEvent = jest.fn();

  registerSystemEventTask(handleEvent);

  expect(mockTasksAtDelivery).toEqual([handleEvent]);
});
