.system-bars,
.covering-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
}

.system-bars {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  color: white;
  pointer-events: none;
}
.system-bars[data-background="light"] {
  color: #1c1a22;
}
.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 0 26px;
  font-size: 14px;
  font-weight: 500;
}
.status-time {
  flex: 1;
}
.status-time::before {
  content: attr(data-time);
}
.status-battery {
  width: 6px;
  height: 11px;
  border: 1.5px solid;
  border-radius: 2px;
  background: linear-gradient(currentColor, currentColor) no-repeat bottom;
}
.gesture-handle {
  width: 108px;
  height: 4px;
  margin: 8px auto;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.8;
}

/* An open sheet disables pointer events on the body. */
.covering-screen,
.system-dialog {
  pointer-events: auto;
}
.screen-off {
  width: 100%;
  height: 100%;
  border: 0;
  font: 14px Roboto;
  color: #8d8899;
  background: black;
  cursor: pointer;
}

.system-dialog {
  box-sizing: border-box;
  width: calc(100% - 48px);
  max-width: none;
  padding: 24px 24px 12px;
  border: 0;
  border-radius: 28px;
  color: light-dark(#1b1b1f, #e4e2e6);
  background: light-dark(#eef0f8, #292a2f);
}
.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}
.system-dialog h2 {
  margin: 0 0 16px;
  font-size: 20px;
  font-weight: 400;
  overflow-wrap: anywhere;
}
.system-dialog button {
  border: 0;
  font: inherit;
  color: inherit;
  background: none;
  cursor: pointer;
}
.system-dialog-actions {
  display: flex;
  justify-content: flex-end;
  font-size: 14px;
  font-weight: 500;
  color: light-dark(#2f5aa8, #adc6ff);
}
.system-dialog-actions button {
  min-width: 56px;
  min-height: 48px;
  padding: 0 12px;
}
.system-dialog-actions button:disabled {
  opacity: 0.4;
}

.system-row {
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: 52px;
  padding: 0;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.system-row input[type="checkbox"] {
  width: 22px;
  height: 22px;
  margin-left: auto;
}
.picker-choices {
  max-height: 50vh;
  overflow-y: auto;
}
.picker-grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 4px;
}
.picker-grid button {
  display: flex;
  padding: 0;
}
.picker-grid img {
  width: 100%;
  aspect-ratio: 3 / 4;
  object-fit: cover;
  border-radius: 10px;
}
.picker-grid [aria-pressed="true"] img {
  scale: 0.84;
  outline: 4px solid light-dark(#2f5aa8, #adc6ff);
  outline-offset: 3px;
}
.time-input {
  box-sizing: border-box;
  width: 100%;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  font: 40px Roboto;
  text-align: center;
}
