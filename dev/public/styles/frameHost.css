.frame-host {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color: #f2eff7;
  background: radial-gradient(circle at 25% 15%, #2a2347, #0e0d13 65%);
}

.device {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  padding: 8px;
  border-radius: 44px;
  background: black;
  box-shadow:
    0 0 0 2px #45404f,
    0 24px 80px rgb(0 0 0 / 60%);
}
.device iframe {
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 36px;
}

#panel {
  flex: 0 1 740px;
  min-width: 0;
}

/* Too narrow for both: the panel folds away behind a tab. */
@media (width < 860px) {
  .frame-host {
    gap: 0;
  }
  #panel {
    flex: none;
  }
}

@media (width < 520px) {
  .device {
    width: 100%;
    height: 100%;
    padding: 0;
    box-shadow: none;
  }
  .device iframe {
    border-radius: 0;
  }
}
