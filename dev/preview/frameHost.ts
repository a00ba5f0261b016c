export const PANEL_ELEMENT_ID = "panel";

/** Fills the top window with the app's iframe and the element that the app renders its panel in. */
export function showFrameHost(): void {
  document.body.className = "frame-host";
  document.body.innerHTML = `
    <div class="device"><iframe title="Wallvane" allow="autoplay"></iframe></div>
    <div id="${PANEL_ELEMENT_ID}"></div>`;
  document.querySelector("iframe")?.setAttribute("src", window.location.href);
}
