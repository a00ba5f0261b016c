// Checks what can be checked of the Android app without the Android SDK.
import { checkBundle } from "./android/checkBundle";
import { checkPermissions } from "./android/checkPermissions";
import { exitWithError } from "./android/runExpo";

checkPermissions().then(checkBundle).catch(exitWithError);
