a {
  color: var(--tint);
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

button {
  min-height: var(--control-height);
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: var(--tint);
  font: inherit;
  cursor: pointer;
}

button:enabled:hover,
:is(a, label, summary).action:hover {
  background: color-mix(in srgb, currentColor 8%, transparent);
}

button:enabled:active,
:is(a, label, summary).action:active {
  opacity: 0.6;
}

button.primary:enabled {
  background: var(--tint);
  color: var(--text-on-color);
}

button.outlined {
  border: 1px solid;
}

.action {
  width: 100%;
  border-radius: 0;
  color: var(--tint);
  text-align: left;
  cursor: pointer;
}

a.action:hover {
  text-decoration: none;
}

.destructive {
  color: var(--red);
}

button:disabled {
  color: var(--secondary-text);
  cursor: default;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 1px;
}

.action:focus-visible,
.action:has(:focus-visible) {
  outline: 2px solid var(--tint);
  outline-offset: -3px;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px;
}

input[type='text'],
select {
  width: 16rem;
  max-width: 100%;
  min-height: var(--control-height);
  padding: 0 10px;
  border: 1px solid var(--secondary-text);
  border-radius: var(--radius);
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

input[aria-invalid='true'] {
  border-color: var(--red);
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--tint);
}

.text-field {
  display: inline-grid;
  grid-template-columns: auto minmax(0, 16rem);
  align-items: center;
  gap: 2px 12px;
  overflow-wrap: normal;
}

.text-field .error {
  grid-column: 2;
}

summary {
  padding: 8px 16px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  cursor: pointer;
}

summary.action {
  font-size: inherit;
}

summary.action::after {
  margin-left: auto;
  color: var(--secondary-text);
  content: '›' / '';
}

[open] > summary.action::after {
  rotate: 90deg;
}

.segments {
  display: inline-flex;
  margin-bottom: 20px;
  padding: 3px;
  border-radius: 10px;
  background: var(--surface);
}

.segments a {
  padding: 8px 16px;
  border-radius: var(--radius);
  color: var(--text);
}

.segments a[aria-current='true'] {
  background: var(--tint);
  color: var(--text-on-color);
}
