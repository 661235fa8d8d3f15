.preview,
.controls {
  --background: light-dark(#fff, #18211f);
  --border: light-dark(#dfe3e3, #2b3735);
  --primary: light-dark(#00655d, #3fe9db);
  --text-secondary: light-dark(#5a6168, #a3afad);
  color-scheme: light dark;
  color: light-dark(#11181c, #f2f6f5);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  padding: 16px;
  background: light-dark(#ecf0f0, #080c0b);
}
.preview iframe {
  max-width: calc(100% - 16px);
  max-height: calc(100vh - 48px);
  border: 8px solid #25302e;
  border-radius: 24px;
}
.controls {
  box-sizing: border-box;
  width: 370px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
}
.controls h1 {
  margin: 0;
  font-size: 17px;
}
.controls h2 {
  margin: 16px 0 8px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.controls p {
  margin: 4px 0 0;
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}
.controls .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 6px;
}
.controls :is(button, input, select) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 32px;
  padding: 4px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
.controls select {
  flex: none;
  width: 150px;
}
.controls input {
  flex: 4;
}
.controls button {
  flex: 1 0 auto;
  max-width: 100%;
  border-color: var(--primary);
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
.controls button:disabled {
  border-color: var(--border);
  color: var(--text-secondary);
  cursor: default;
}
