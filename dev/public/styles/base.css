@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url("/vendor/roboto-latin-400-normal.woff2");
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url("/vendor/roboto-latin-500-normal.woff2");
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url("/vendor/roboto-latin-700-normal.woff2");
}
@font-face {
  font-family: "Preview Symbols";
  font-display: block;
  src: url("/vendor/MaterialSymbols_400Regular.ttf");
}

:root {
  --status-bar-height: 40px;
  --gesture-bar-height: 20px;
  color-scheme: light dark;
  font-family: Roboto, sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures it. */
body > div[style*="safe-area-inset-top"] {
  padding: var(--status-bar-height) 0 var(--gesture-bar-height) !important;
}

/* Android's sheet pads itself for the gesture bar. */
[data-vaul-drawer] {
  padding-bottom: var(--gesture-bar-height) !important;
}

/* Android draws no scroll bars at rest, and a larger switch than @expo/ui does on the web. */
body:not(.frame-host) * {
  scrollbar-width: none;
}
label:has(> input[role="switch"]) {
  zoom: 1.44;
}

.material-symbol::before {
  content: attr(data-name);
  display: block;
  width: 1em;
  overflow: hidden;
  font: 1.25em/1 "Preview Symbols";
}

.visually-hidden {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.pager {
  display: flex;
  flex: 1 1 auto;
  overflow: auto hidden;
  scroll-snap-type: x mandatory;
}
.pager-page {
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  min-width: 0;
  scroll-snap-align: start;
}
