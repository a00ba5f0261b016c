/* Lengths are relative to the screen's width, so that it can be drawn at any size. */
.phone-screen {
  container-type: inline-size;
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  color: white;
  background: black;
}
.phone-screen > * {
  position: absolute;
  inset-inline: 0;
  margin: 0;
  text-shadow: 0 0.3cqw 3cqw rgb(0 0 0 / 40%);
}

.wallpaper {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.factory-wallpaper {
  background: linear-gradient(160deg, #46505f, #232833 60%, #171a21);
}
.live-wallpaper {
  background:
    radial-gradient(circle at 30% 35%, #35e6a8, transparent 32%),
    radial-gradient(circle at 70% 65%, #8556ff, transparent 38%), #0a1238;
  background-size: 220% 160%;
  animation: drift 5s ease-in-out infinite alternate;
}
@keyframes drift {
  to {
    background-position: 100% 100%;
  }
}

.home-date {
  top: 20cqw;
  padding-left: 8cqw;
  font-size: 7cqw;
}
.dock {
  bottom: 12cqw;
  display: flex;
  justify-content: space-evenly;
}
.dock-icon,
.lock-button {
  display: grid;
  place-items: center;
  width: 16cqw;
  height: 16cqw;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 50%;
  font-size: 7cqw;
}
.dock-icon {
  color: #3a3548;
  background: #f2eff7;
  text-shadow: none;
}
.dock-icon img {
  width: 100%;
}

.lock-time {
  top: 34cqw;
  font-size: 25cqw;
  text-align: center;
}
.lock-date {
  top: 27cqw;
  font-size: 6cqw;
  text-align: center;
}
.phone-screen > .lock-button {
  bottom: 34cqw;
  margin: auto;
  color: white;
  background: rgb(0 0 0 / 35%);
}
.phone-screen button:enabled {
  cursor: pointer;
}

.live-picker-actions {
  bottom: 12cqw;
  display: flex;
  justify-content: center;
  gap: 3cqw;
}
.live-picker-actions button {
  padding: 4cqw 7cqw;
  border: 0;
  border-radius: 10cqw;
  font: 500 4cqw Roboto;
  color: #1c1a22;
  background: #f2eff7;
}
