// `npm run android`. Further arguments go to `expo run:android`, for example `-- --variant release`.
import { runExpo } from "./android/runExpo";
import { runWithPack } from "./android/runWithPack";
import { runMain } from "./runMain";

runMain(() => runWithPack(() => runExpo(["run:android", ...process.argv.slice(2)])));
