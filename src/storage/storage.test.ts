import { createTestPhone } from "../../test/support/testPhone";
import { getListHeader, insertList } from "./lists";
import { DATABASE_NAME, openStorage } from "./storage";

const LIST = { id: "holiday", name: "Robert'); DROP TABLE lists; --", mode: "ordered" } as const;

describe("opening", () => {
  it("keeps the rows of an existing database", async () => {
    const { services } = await createTestPhone();
    const { database } = await openStorage(services);
    insertList(database, LIST);
    database.close();
    expect(getListHeader((await openStorage(services)).database, LIST.id)).toEqual(LIST);
  });

  it("refuses the database of a newer version", async () => {
    const { services } = await createTestPhone();
    const connection = services.sql.open(DATABASE_NAME);
    connection.execute("PRAGMA user_version = 999");
    connection.close();
    await expect(openStorage(services)).rejects.toThrow("Database version 999 is newer");
  });
});

describe("a transaction", () => {
  it("rolls back its nested writes when it throws", async () => {
    const { database } = await openStorage((await createTestPhone()).services);
    expect(() =>
      database.transact([], () => {
        insertList(database, LIST);
        throw new Error("Second step failed");
      }),
    ).toThrow("Second step failed");
    expect(getListHeader(database, LIST.id)).toBeNull();
  });

  it("emits its nested topics once, after the commit", async () => {
    const { database, changes } = await openStorage((await createTestPhone()).services);
    const listener = jest.fn();
    changes.subscribe(listener);
    database.transact(["themes"], () => {
      insertList(database, LIST);
      expect(listener).not.toHaveBeenCalled();
    });
    expect(listener.mock.calls).toEqual([[["themes", "lists"]]]);
  });
});

it("keeps both of two concurrent settings updates", async () => {
  const { services } = await createTestPhone();
  const { settings, database } = await openStorage(services);
  await Promise.all([settings.update({ unit: "F" }), settings.update({ masterOn: false })]);
  database.close();
  expect((await openStorage(services)).settings.get()).toMatchObject({
    unit: "F",
    masterOn: false,
  });
});
