* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: grid;
  grid-template: auto 1fr / 360px 1fr;
  height: 100vh;
  background: var(--surface);
  color: var(--textPrimary);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  grid-column: 1 / -1;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 16px;
  padding: 16px 24px;
  background: linear-gradient(90deg, var(--gradientStart), var(--gradientEnd));
  color: var(--onGradient);
}
h1,
h2 {
  font-size: 21px;
}
small {
  color: var(--textSecondary);
  font-size: 13px;
}
nav {
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--background);
}
nav a {
  display: grid;
  gap: 2px;
  padding: 12px 24px;
  border-bottom: 1px solid var(--border);
  color: inherit;
  text-decoration: none;
}
nav a > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
nav a[aria-current='true'] {
  background: var(--primaryContainer);
  box-shadow: inset 3px 0 var(--primary);
}
main {
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow-y: auto;
  padding: 24px;
}
main a {
  color: var(--primary);
  font-weight: 600;
}
iframe {
  flex: 1;
  min-height: 480px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: white;
}
.text {
  max-width: 480px;
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 18px 18px 18px 4px;
  background: var(--background);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.empty {
  margin: auto;
  text-align: center;
}
@media (max-width: 720px) {
  body {
    grid-template: auto 30vh 1fr / 100%;
  }
}
