.content {
  max-width: 66rem;
  margin: 0 auto;
  padding: 24px 16px;
}

h1 {
  margin-bottom: 16px;
  font-size: 2rem;
}

h1 small {
  font-size: 0.6em;
  font-weight: 400;
}

.sidebar {
  padding: 16px 12px;
  background: var(--surface);
}

.sidebar nav > div {
  display: flex;
  flex-wrap: wrap;
  gap: 1px;
}

.sidebar h2 {
  width: 100%;
  padding: 14px 12px 3px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 400;
  text-transform: uppercase;
}

.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: var(--radius);
  color: var(--text);
  text-decoration: none;
}

.sidebar nav a:hover {
  background: var(--page);
}

.sidebar nav a[aria-current] {
  background: var(--tint);
  color: var(--text-on-color);
}

.sidebar > .row {
  flex-wrap: wrap;
  gap: 4px 12px;
  margin-top: 14px;
  padding: 0 12px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.sidebar > .row select {
  max-width: 100%;
}

.brand {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 12px;
}

.brand img {
  width: 40px;
  border-radius: 9px;
}

.badge {
  min-width: 1.5rem;
  padding: 2px 7px;
  border-radius: 1rem;
  background: var(--amber);
  color: var(--text-on-color);
  font-size: 0.8125rem;
  font-weight: 600;
  text-align: center;
}

[aria-current] .badge {
  background: var(--text-on-color);
  color: var(--tint);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
  column-gap: 16px;
}

.toolbar {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 16px;
  text-align: center;
}

.grow {
  flex: 1 1 8rem;
  min-width: 0;
}

.back-link {
  display: inline-block;
  margin: 0 0 4px -8px;
  padding: 6px 8px;
  border-radius: var(--radius);
}

.back-link::before {
  content: '‹ ' / '';
}

@media screen and (min-width: 56rem) {
  .app {
    display: grid;
    grid-template-columns: 17rem minmax(0, 1fr);
    height: 100vh;
  }

  .sidebar {
    padding-top: 26px;
    border-right: var(--hairline);
    overflow-y: auto;
  }

  .sidebar nav > div {
    flex-direction: column;
  }

  main {
    grid-area: 1 / 2;
    position: relative;
    padding: 0 16px;
    overflow-y: auto;
  }

  /* Unlike display: none, this keeps the scroll position. */
  main[hidden] {
    display: block;
    visibility: hidden;
  }
}
