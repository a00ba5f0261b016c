import type { Page } from "playwright-core";

import { sizes } from "../../src/ui/tokens";

/** Describes each rendered control that has no accessible name or too small a touch target. */
export function findControlProblems(page: Page): Promise<string[]> {
  return page.evaluate((minimumSize) => {
    const roles = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
    const controls = document.querySelectorAll<HTMLElement>(
      roles.map((role) => `[role=${role}]`).join(),
    );
    const problems = [...controls]
      .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
      .flatMap((control) => {
        const name = control.ariaLabel || control.innerText.trim();
        const { offsetWidth: width, offsetHeight: height } = control;
        if (!name) return [`a ${control.role} has no accessible name`];
        return Math.min(width, height) < minimumSize ? [`"${name}" is ${width}x${height} dp`] : [];
      });
    return [...new Set(problems)];
  }, sizes.touchTarget);
}
