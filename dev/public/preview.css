/* The controls take their own row above the app, so they never cover it. */
body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.controls {
  background: #1c2128;
  color: #e6e9ed;
  color-scheme: dark;
  font:
    12px/16px Inter-Regular,
    sans-serif;
}

.controls :is(button, input, select) {
  font: inherit;
}

.controls-bar {
  display: flex;
  align-items: center;
  height: 28px;
  padding-left: 8px;
  white-space: nowrap;
}

.controls-bar label {
  display: flex;
  align-items: center;
  gap: 2px;
  margin: 0 4px 0 auto;
}

.controls-bar button {
  height: 100%;
  padding: 0 8px;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}

.controls-bar button:is(:hover, [aria-expanded='true']),
.controls-panel {
  background: #2d343d;
}

.controls-panel {
  max-height: 35dvh;
  padding: 12px;
  overflow: auto;
}

.controls-panel :is(h2, p, ul) {
  margin: 0 0 6px;
  padding: 0;
  list-style: none;
}

.controls-panel li {
  margin-bottom: 6px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.controls-panel :is(h2, th, strong) {
  font:
    12px/16px Inter-SemiBold,
    sans-serif;
}

.controls-panel :is(th, td) {
  padding: 2px 16px 2px 0;
  text-align: left;
}

.controls-panel code {
  user-select: all;
}

.controls-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 8px 12px;
}

.controls-grid label {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

.controls-grid :is(input, select) {
  box-sizing: border-box;
  height: 26px;
}

.controls-grid input:invalid {
  outline: 2px solid #f97066;
}

.notice {
  max-width: 360px;
  margin: auto;
  padding: 24px;
  font:
    15px/22px Inter-Regular,
    sans-serif;
  text-align: center;
}

.picker-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: rgb(0 0 0 / 40%);
}

.picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 280px;
  padding: 20px;
  border-radius: 14px;
  background: light-dark(#fff, #252b33);
  color: CanvasText;
  color-scheme: light dark;
  font:
    17px/24px Inter-Medium,
    sans-serif;
}

.picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
}

.picker :is(input, button) {
  height: 48px;
  padding: 0 12px;
  border: 1px solid #8a94a0;
  border-radius: 10px;
  background: none;
  font: inherit;
}

.picker button[type='submit'] {
  border: 0;
  background: #0b5c5f;
  color: #fff;
}
