:root {
  color-scheme: light dark;
}

/* Paper keeps the light colours. */
:root,
.printout {
  --page: #f2f2f6;
  --surface: #ffffff;
  --separator: #c7c7c9;
  --text: #000000;
  --secondary-text: #68686d;
  --tint: #1f63db;
  --text-on-color: #ffffff;
  --green: #1b7a36;
  --red: #c9281c;
  --amber: #9a5200;
  --radius: 8px;
  --control-height: 36px;
  --hairline: 1px solid color-mix(in srgb, var(--separator) 60%, transparent);
  --monospace: ui-monospace, Menlo, Consolas, monospace;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #000000;
    --surface: #1c1c1e;
    --separator: #3e3e40;
    --text: #ffffff;
    --secondary-text: #98989f;
    --tint: #3a82f7;
    --text-on-color: #000000;
    --green: #32d74b;
    --red: #ff453a;
    --amber: #ff9f0a;
  }
}

@media (pointer: coarse) {
  :root {
    --control-height: 44px;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.35 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h3,
h4 {
  font-size: 1rem;
  font-weight: 600;
}

.code {
  font-family: var(--monospace);
  overflow-wrap: anywhere;
}

.secondary,
.detail {
  color: var(--secondary-text);
}

.detail {
  font-size: 0.8125rem;
}

.success {
  color: var(--green);
}

.warning {
  color: var(--amber);
}

.error {
  color: var(--red);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
