:root {
  color-scheme: light dark;
  --background: light-dark(#f6f8fb, #121212);
  --surface: light-dark(#ffffff, #1e1e1e);
  --border: light-dark(#dce2ea, #383838);
  --text-secondary: light-dark(#566378, #9aa8bc);
  --primary: light-dark(#006bc7, #4da9f5);
  --primary-tint: light-dark(#e5f1fc, #12293d);
  --danger: light-dark(#c22222, #f87171);
  --danger-tint: light-dark(#fde9e9, #371a1a);
}

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  background: var(--background);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

[hidden],
#status:empty,
nav:empty {
  display: none !important;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

h1 {
  margin: 0 auto 0 0;
  font-size: 20px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 0;
  padding: 0;
  border: 0;
}

label,
#delete-all {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 10px;
  accent-color: currentcolor;
  cursor: pointer;
}

label:has(:checked) {
  background: var(--danger-tint);
  color: var(--danger);
}

label:has([value='never']:checked),
[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}

#delete-all {
  border: 1px solid var(--border);
}

#status {
  margin: 0;
  padding: 8px 20px;
  background: var(--danger-tint);
  color: var(--danger);
}

main {
  display: flex;
  flex: 1;
  min-height: 0;
}

nav {
  flex: 0 0 340px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--surface);
}

nav button {
  display: grid;
  width: 100%;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
}

nav span,
#addresses,
#empty-state {
  color: var(--text-secondary);
  font-size: 14px;
}

#empty-state {
  margin: auto;
  padding: 24px;
  text-align: center;
}

article {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
  padding: 20px;
  overflow-y: auto;
}

article :is(h2, p) {
  margin: 0;
}

iframe {
  flex: 1;
  min-height: 420px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: #ffffff;
}

pre {
  white-space: pre-wrap;
}

@media (max-width: 720px) {
  main {
    flex-direction: column;
  }
  nav {
    flex: 0 0 auto;
    max-height: 30dvh;
  }
}
