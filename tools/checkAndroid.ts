// Checks what can be checked of the Android app without the Android SDK.
import { checkBundle } from "./android/checkBundle";
import { checkPermissions } from "./android/checkPermissions";
import { runMain } from "./runMain";

runMain(async () => {
  await checkPermissions();
  await checkBundle();
});
