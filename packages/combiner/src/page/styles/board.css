[data-status='notStarted'] {
  --status-color: var(--secondary-text);
  --status-icon: '○';
}

[data-status='counted'] {
  --status-color: var(--tint);
  --status-icon: '●';
}

[data-status='conflict'] {
  --status-color: var(--red);
  --status-icon: '▲';
}

[data-status='recount'] {
  --status-color: var(--amber);
  --status-icon: '↻';
}

[data-status='verified'] {
  --status-color: var(--green);
  --status-icon: '✓';
}

[data-status='empty'] {
  --status-color: var(--secondary-text);
  --status-icon: '–';
}

.status::before {
  margin-right: 0.35em;
  color: var(--status-color);
  font-weight: 700;
  content: var(--status-icon) / '';
}

progress {
  height: 8px;
  border: 0;
  border-radius: 4px;
  background: var(--separator);
  overflow: hidden;
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--green);
}

progress::-moz-progress-bar {
  background: var(--green);
}

.filters {
  gap: 4px;
}

.filters button {
  border: 1px solid transparent;
  color: var(--text);
  font-size: 0.875rem;
}

.filters button[aria-pressed='true'] {
  border-color: var(--tint);
  background: color-mix(in srgb, var(--tint) 12%, transparent);
}

.board-area {
  display: block;
  padding-block: 12px 16px;
  content-visibility: auto;
  contain-intrinsic-height: auto 12rem;
}

.board-area h3 .detail {
  margin-left: 4px;
  font-weight: 400;
}

.board-tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 6px;
  margin-top: 8px;
}

.board-tiles a {
  display: flex;
  flex-direction: column;
  min-height: 4.25rem;
  padding: 6px 8px;
  border: 1px solid color-mix(in srgb, var(--status-color) 45%, transparent);
  border-radius: var(--radius);
  background: color-mix(in srgb, var(--status-color) 13%, transparent);
  color: var(--text);
  font-size: 0.8125rem;
  text-decoration: none;
}

.board-tiles a:hover {
  border-color: var(--status-color);
}

.board-tiles a[data-status='notStarted'] {
  border: 1px dashed var(--status-color);
  background: none;
}

.board-tiles strong {
  font-size: 0.9375rem;
}
