export const PANEL_ELEMENT_ID = "panel";

const COLOR_SCHEME_KEY = "wallvane-preview-color-scheme";

/** An iframe's `prefers-color-scheme` follows the `color-scheme` of its element. */
function applyColorScheme(frame: Element | null): void {
  const colorScheme = localStorage.getItem(COLOR_SCHEME_KEY);
  if (colorScheme) frame?.setAttribute("style", `color-scheme: ${colorScheme}`);
}

/** Called inside the iframe. Until then, the phone follows the computer's color scheme. */
export function setFrameColorScheme(colorScheme: "light" | "dark"): void {
  localStorage.setItem(COLOR_SCHEME_KEY, colorScheme);
  applyColorScheme(window.frameElement);
}

/** Fills the top window with the app's iframe and the element that the app renders its panel in. */
export function showFrameHost(): void {
  document.body.className = "frame-host";
  document.body.innerHTML = `
    <div class="device"><iframe title="Wallvane" allow="autoplay"></iframe></div>
    <div id="${PANEL_ELEMENT_ID}"></div>`;
  const frame = document.querySelector("iframe");
  applyColorScheme(frame);
  frame?.setAttribute("src", window.location.href);
}
