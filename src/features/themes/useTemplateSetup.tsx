import type { AnnualDate } from "../../domain/condition";
import {
  getLatitudeHemisphere,
  getRegionHemisphere,
  type Hemisphere,
} from "../../domain/hemisphere";
import { createTemplate, isTemplateId } from "../../domain/templates";
import type { Theme } from "../../domain/theme";
import { strings } from "../../i18n";
import { getLocation } from "../../storage/storedValues";
import { useRuntime } from "../../store/StoreProvider";
import { useDialogs } from "../../ui/useDialogs";
import { AnnualDateSheet } from "../rules/AnnualDateSheet";
import { toAnnualDate } from "../rules/calendar";
import {
  addBirthday,
  findSeasonsHemisphere,
  HEMISPHERES,
  isBirthdayMissing,
  setSeasonsHemisphere,
} from "./templateSetup";

const text = strings.themes;

/** Both functions resolve with null if the user dismisses a question. Neither stores anything. */
interface TemplateSetup {
  /** Adds what a template must know about the user: the birthday, or the hemisphere. */
  personalizeTemplate: (theme: Theme) => Promise<Theme | null>;
  /** Returns a built-in theme's original form, personalized again. */
  resetTemplate: (theme: Theme) => Promise<Theme | null>;
}

export function useTemplateSetup(): TemplateSetup {
  const { services, storage } = useRuntime();
  const { chooseAction, openDialog } = useDialogs();

  async function askForBirthday(theme: Theme): Promise<Theme | null> {
    const answer = await openDialog<AnnualDate | "skip" | null>((onResolve) => (
      <AnnualDateSheet
        title={text.birthday.title}
        message={text.birthday.message}
        initialDate={toAnnualDate(services.clock.now())}
        secondaryAction={{ label: text.birthday.skip, onPress: () => onResolve("skip") }}
        onResolve={onResolve}
      />
    ));
    return answer === "skip" ? theme : answer && addBirthday(theme, answer);
  }

  async function findHemisphere(defaultHemisphere: Hemisphere): Promise<Hemisphere | null> {
    const location = getLocation(storage);
    if (location) return getLatitudeHemisphere(location.lat);
    return chooseAction({
      title: text.hemisphere.title,
      message: text.hemisphere.message,
      actions: HEMISPHERES.map((value) => ({
        value,
        icon: value,
        isSelected: value === defaultHemisphere,
        ...text.hemisphere[value],
      })),
    });
  }

  async function personalizeTemplate(theme: Theme): Promise<Theme | null> {
    if (isBirthdayMissing(theme)) return askForBirthday(theme);
    const currentHemisphere = findSeasonsHemisphere(theme);
    if (!currentHemisphere) return theme;
    const hemisphere = await findHemisphere(currentHemisphere);
    return hemisphere && setSeasonsHemisphere(theme, hemisphere);
  }

  async function resetTemplate({ id, active }: Theme): Promise<Theme | null> {
    if (!isTemplateId(id)) throw new Error(`Theme ${id} is not a template`);
    const hemisphere = getRegionHemisphere(services.phone.getLocale().regionCode);
    const template = createTemplate(id, strings.builtIns.templates[id].name, hemisphere);
    // An inactive Events theme asks for the birthday when it is activated.
    const theme = { ...template, active };
    return isBirthdayMissing(theme) && !active ? theme : personalizeTemplate(theme);
  }

  return { personalizeTemplate, resetTemplate };
}
