.panel {
  --accent: #ffb872;
  --secondary: #aaa5b6;
  --control: #353241;
  box-sizing: border-box;
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 12px;
  max-height: 100vh;
  padding: 20px 20px 20px 0;
  overflow-y: auto;
  color-scheme: dark;
  accent-color: var(--accent);
  font-size: 14px;
}
.panel header {
  grid-column: 1 / -1;
}
.panel h1 {
  margin: 0 0 4px;
  font-size: 24px;
  font-weight: 500;
}
.panel p {
  margin-block: 0;
}
.panel header p,
.panel figcaption,
.control-hint {
  color: var(--secondary);
  line-height: 1.4;
}
.panel b {
  color: var(--accent);
  font-weight: 500;
}
.panel-column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.panel-screens {
  display: flex;
  gap: 12px;
}
.panel-screens figure {
  flex: 1;
  margin: 0;
  text-align: center;
}
.panel-screens .phone-screen {
  height: auto;
  aspect-ratio: 390 / 844;
  margin-bottom: 6px;
  border-radius: 20px;
  text-align: left;
}

.control-group,
.notification {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  border-radius: 20px;
  background: #211f29;
}
.control-group h2 {
  margin: 0;
  font-size: 13px;
  font-weight: 500;
  color: var(--secondary);
}
.control-hint {
  font-size: 12px;
}
.control-row {
  display: flex;
  gap: 6px;
}
.control-row > * {
  flex: 1;
}
.control-row.wrapping {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
}

.control-button,
.control-field select,
.clock-input {
  border: 0;
  border-radius: 18px;
  font: inherit;
  color: inherit;
  background: var(--control);
  cursor: pointer;
}
.control-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 8px;
  font-weight: 500;
  white-space: nowrap;
}
.control-button:enabled:hover {
  filter: brightness(1.15);
}
.control-button:enabled:active {
  scale: 0.97;
}
.control-button[aria-pressed="true"],
.control-button.primary:enabled {
  color: #3a1f00;
  background: var(--accent);
}
.control-button:disabled {
  opacity: 0.5;
  cursor: default;
}
.clock-input {
  font-size: 22px;
  background: none;
  border-radius: 0;
}

.control-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.control-field input {
  width: 46%;
  margin-left: auto;
}
.control-field select {
  width: 150px;
  height: 28px;
  padding: 0 8px;
}
.control-value {
  width: 64px;
  text-align: right;
  color: var(--secondary);
}

.notification {
  flex-direction: row;
  gap: 12px;
}
.notification > div {
  display: grid;
  flex: 1;
  gap: 6px;
}
.notification img {
  width: 32px;
  height: 32px;
  border-radius: 50%;
}

.panel-toggle {
  position: fixed;
  top: 2px;
  left: calc(50% - 28px);
  z-index: 2;
  display: none;
  place-items: center;
  width: 56px;
  height: 32px;
  border: 0;
  border-radius: 16px;
  color: white;
  background: rgb(33 31 41 / 85%);
  cursor: pointer;
}

@media (width < 860px) {
  .panel-toggle {
    display: grid;
  }
  .panel {
    position: fixed;
    inset: 0;
    padding: 44px 16px 16px;
    background: #121118;
  }
  .panel[data-unfolded="false"] {
    display: none;
  }
}
