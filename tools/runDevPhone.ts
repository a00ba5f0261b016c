// `npm run dev:phone` serves dev/phone/ to the development build that `npm run android` installed.
import path from "node:path";

import { PROJECT_DIRECTORY, runExpo } from "./android/runExpo";
import { runWithPack } from "./android/runWithPack";
import { runMain } from "./runMain";

const args = ["start", "--dev-client", "--scheme", "exp+wallvane", ...process.argv.slice(2)];

// A lazily bundled module outside dev/phone/ would get a URL above the server's root.
process.env.EXPO_NO_METRO_LAZY = "1";

runMain(() => runWithPack(() => runExpo(args, path.join(PROJECT_DIRECTORY, "dev/phone"))));
