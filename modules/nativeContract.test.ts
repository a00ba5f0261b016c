// Compares the two sides of each module as text, since the tests cannot compile Kotlin.
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const moduleNames = readdirSync(__dirname, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

function readText(...segments: string[]): string {
  return readFileSync(path.resolve(__dirname, ...segments), "utf8");
}

function findAll(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, value = ""]) => value).sort();
}

function getClassPath(moduleName: string, className: string): string {
  const javaDirectory = path.join(__dirname, moduleName, "android/src/main/java");
  return path.join(javaDirectory, `${className.replaceAll(".", "/")}.kt`);
}

function isClassDeclared(moduleName: string, className: string): boolean {
  const classPath = getClassPath(moduleName, className);
  if (!existsSync(classPath)) return false;
  const source = readText(classPath);
  const declaredName = `${/^package (.+)$/m.exec(source)?.[1]}.${/^class (\w+) :/m.exec(source)?.[1]}`;
  return declaredName === className;
}

function countParameters(parameterList: string): number {
  return parameterList.replace("promise: Promise", "").match(/\w+:/g)?.length ?? 0;
}

/** Returns "name/parameterCount" for each match of `pattern`. */
function findSignatures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)]
    .filter(([, name]) => name !== "addListener")
    .map(([, name, parameterList = ""]) => `${name}/${countParameters(parameterList)}`)
    .sort();
}

function readEventDeclarations(): string {
  return readText(getClassPath("system-events", "app.wallvane.systemevents.EventType"));
}

describe.each(moduleNames)("module %s", (moduleName) => {
  const typeScript = readText(moduleName, "index.ts");
  const [className] = JSON.parse(readText(moduleName, "expo-module.config.json")).android.modules;
  const kotlin = readText(getClassPath(moduleName, className));

  test("is required by its Kotlin name", () => {
    expect(findAll(typeScript, /requireNativeModule<\w+>\(\s*"(\w+)"/g)).toEqual([
      /\bName\("(\w+)"\)/.exec(kotlin)?.[1],
    ]);
  });

  test("declares the Kotlin functions with their parameter counts", () => {
    const kotlinPattern = /AsyncFunction(?:<.+>)?\("(\w+)"\)(?: Coroutine)? \{(?: (\w+:.*?) ->)?/g;
    const kotlinSignatures = findSignatures(kotlin, kotlinPattern);

    expect(kotlinSignatures).not.toEqual([]);
    expect(findSignatures(typeScript, /^ {2}(\w+)\(([^)]*)\)/gm)).toEqual(kotlinSignatures);
  });

  test("gives each Coroutine lambda the parameter list that selects its overload", () => {
    expect(kotlin).not.toMatch(/ Coroutine \{(?!.*->$)/m);
  });

  test("declares the Kotlin constants", () => {
    expect(findAll(typeScript, /readonly (\w+):/g)).toEqual(findAll(kotlin, /Constant\("(\w+)"/g));
  });

  test("declares the events that Kotlin declares and sends", () => {
    const eventNames = findAll(typeScript, /eventName: "(\w+)"/g);

    expect(findAll(kotlin, /\bEvents\("(\w+)"/g)).toEqual(eventNames);
    expect(findAll(kotlin, /sendEvent\("(\w+)"/g)).toEqual(eventNames);
  });

  test("names only classes that exist in its configuration and manifest", () => {
    const manifestPath = path.join(__dirname, moduleName, "android/src/main/AndroidManifest.xml");
    const manifest = existsSync(manifestPath) ? readText(manifestPath) : "";
    const componentPattern = /<(?:activity|provider|receiver|service)\s[^>]*?android:name="(.+?)"/g;
    const classNames = [className, ...findAll(manifest, componentPattern)];

    expect(classNames.filter((name) => !isClassDeclared(moduleName, name))).toEqual([]);
  });
});

test("Kotlin's event types are those of SystemEvent", () => {
  const declaration = /type SystemEvent =.*?\n\n/s.exec(readText("../src/services/background.ts"));

  expect(findAll(readEventDeclarations(), /\("(\w+)"\)/g)).toEqual(
    findAll(declaration?.[0] ?? "", /"(\w+)"/g),
  );
});

test("Kotlin starts the headless task that TypeScript registers", () => {
  const pattern = /HEADLESS_TASK_NAME = "(\w+)"/g;
  const queuePath = getClassPath("system-events", "app.wallvane.systemevents.HeadlessTaskQueue");

  expect(findAll(readText(queuePath), pattern)).toEqual(["WallvaneSystemEvent"]);
  expect(findAll(readText("system-events/index.ts"), pattern)).toEqual(["WallvaneSystemEvent"]);
});

test("the launcher shortcut starts an Activity of this app", () => {
  const shortcuts = readText("system-events/android/src/main/res/xml/wallvane_shortcuts.xml");
  const [className = ""] = findAll(shortcuts, /targetClass="(.+?)"/g);

  expect(isClassDeclared("system-events", className)).toBe(true);
  expect(findAll(shortcuts, /targetPackage="(.+?)"/g)).toEqual(
    findAll(readText("../app.config.ts"), /package: "(.+?)"/g),
  );
});

test.each(["live-wallpaper", "video-editor"])("%s uses expo-video's Media3", (moduleName) => {
  const expoVideoGradle = readText("../node_modules/expo-video/android/build.gradle");
  const versions = findAll(readText(moduleName, "android/build.gradle"), /media3-\w+:([\d.]+)/g);

  expect([...new Set(versions)]).toEqual(findAll(expoVideoGradle, /Media3Version = "(.+?)"/g));
});
