* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1rem;
  font-weight: 700;
}
strong {
  font-weight: 650;
}
a {
  color: var(--primary);
}
code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--raised);
  font:
    0.8125rem/1.5 ui-monospace,
    monospace;
}
time {
  white-space: nowrap;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.skip-link:focus {
  position: fixed;
  z-index: 2;
  inset: 8px auto auto 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--card);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}
.row > code {
  padding: 10px 12px;
  flex: 1;
  overflow-wrap: anywhere;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions:empty {
  display: none;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 16px;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  gap: 16px;
}

.frame {
  display: grid;
  grid-template-columns: 15.5rem minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(
    to right,
    var(--card) 15.5rem,
    var(--card-border) 15.5rem,
    transparent calc(15.5rem + 1px)
  );
}
.frame > main {
  width: 100%;
  max-width: 78rem;
  margin-inline: auto;
  padding: 32px 32px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: end;
  gap: 12px 24px;
  margin-bottom: 8px;
}
.page-header .secondary {
  margin-top: 4px;
  font-size: inherit;
}
.page-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
}
.back {
  display: inline-flex;
  align-items: center;
  min-height: 32px;
  margin-left: -6px;
  font-weight: 600;
  text-decoration: none;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
  color: inherit;
  font-size: 1.125rem;
  font-weight: 800;
  line-height: 1.25;
  text-decoration: none;
}
.brand img {
  width: 40px;
  height: 40px;
}
.brand > span,
.account-name {
  min-width: 0;
}
.brand .secondary,
.account-name > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.brand .secondary {
  font-weight: 400;
}
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 24px 12px 16px;
  overflow-y: auto;
}
.sidebar .brand {
  padding-inline: 8px;
}
.sidebar nav {
  display: grid;
  gap: 2px;
}
.sidebar nav .overline {
  padding: 18px 12px 6px;
}
.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  padding-inline: 12px;
  border-radius: 12px;
  color: var(--neutral);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:hover {
  background: var(--raised);
}
.sidebar nav a[aria-current] {
  background: var(--primary-tint);
  color: var(--primary);
}
.account {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: auto;
  padding-left: 8px;
}
.account-name {
  flex: 1;
  line-height: 1.3;
}

.centered {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: 24px;
  min-height: 100vh;
  padding: 16px 16px 12vh;
  background: radial-gradient(60rem 30rem at 50% 0, var(--primary-tint), transparent);
}
.centered .brand {
  justify-content: center;
  font-size: 1.625rem;
  letter-spacing: -0.02em;
}
.centered .brand img {
  width: 48px;
  height: 48px;
}
.centered .card {
  padding: 28px;
}
.centered h1 {
  margin-bottom: 4px;
  font-size: 1.375rem;
}
.centered .secondary {
  font-size: inherit;
}

.narrow-only {
  display: none;
}

@media (width < 72rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 60rem) {
  .frame {
    display: block;
    background: none;
  }
  .frame > main {
    padding: 20px 16px 32px;
  }
  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    gap: 8px;
    height: auto;
    padding: 12px 0 0;
    border-bottom: 1px solid var(--card-border);
    background: var(--card);
  }
  .sidebar .brand {
    padding-left: 16px;
  }
  .sidebar nav {
    display: flex;
    grid-area: 2 / 1 / auto / -1;
    padding: 4px 12px 8px;
    overflow-x: auto;
  }
  .sidebar nav a {
    gap: 8px;
    min-height: 44px;
  }
  .sidebar nav .overline,
  .account-name {
    display: none;
  }
  .account {
    padding-right: 8px;
  }
}

@media (width < 46rem) {
  .frame .wide-only {
    display: none;
  }
  .narrow-only {
    display: block;
    margin-top: 6px;
  }
}
