/* The app's design tokens and the elements that every page has. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Poppins_400Regular.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Poppins_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f6f8fb;
  --surface: #ffffff;
  --muted: #edf1f6;
  --border: #dce2ea;
  --text: #0a0a0a;
  --text-secondary: #566378;
  --primary: #006bc7;
  --on-primary: #ffffff;
  --primary-tint: #e5f1fc;
  --success: #137535;
  --success-tint: #e4f6ea;
  --warning: #92500a;
  --warning-tint: #fef3dc;
  --danger: #c22222;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1e1e1e;
    --muted: #2a2a2a;
    --border: #383838;
    --text: #ffffff;
    --text-secondary: #9aa8bc;
    --primary: #4da9f5;
    --on-primary: #0a0a0a;
    --primary-tint: #12293d;
    --success: #4ade80;
    --success-tint: #14291c;
    --warning: #fbbf24;
    --warning-tint: #33270f;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.47 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
header > div,
main,
footer {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px;
}
header > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  padding-block: 12px;
}
header strong {
  flex: 1 0 auto;
  font-size: 1.125rem;
}
footer {
  padding-bottom: 32px;
  text-align: center;
}
h1 {
  font-size: 1.25rem;
  line-height: 1.4;
  text-wrap: pretty;
}
h2 {
  font-size: 1rem;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.stack.tight {
  gap: 8px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1 1 4rem;
  min-width: 0;
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.multiline {
  white-space: pre-wrap;
}
.section-title {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  letter-spacing: 0.02em;
  text-transform: uppercase;
}
.icon {
  flex: none;
  width: 1.3em;
  height: 1.3em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
