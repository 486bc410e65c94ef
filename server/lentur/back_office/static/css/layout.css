/* The frame: sidebar, top bar, page header and the containers that arrange content. */

.logo {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  color: var(--surface);
  font: 700 1.25rem/1 var(--font-heading);
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
.skip-link {
  position: fixed;
  z-index: 3;
  top: 8px;
  left: 8px;
  padding: 12px;
  background: var(--surface);
}
.skip-link:not(:focus) {
  translate: 0 -200%;
}

.top-bar,
.sidebar-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.top-bar {
  position: sticky;
  z-index: 2;
  top: 0;
  height: 56px;
  padding: 0 8px 0 20px;
  background: var(--primary);
}
.top-bar > a,
.sidebar-header > a {
  display: flex;
  padding-block: 8px;
  text-decoration: none;
}
.menu-button {
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--control-height);
  padding: 0 12px;
  border: 0;
  background: none;
  color: var(--surface);
  font-weight: 500;
}

.sidebar {
  position: fixed;
  inset: 0 0 0 auto;
  flex-direction: column;
  gap: 12px;
  width: min(300px, 86vw);
  height: 100dvh;
  margin: 0;
  padding: 6px 12px 12px;
  border: 0;
  background: var(--primary);
  color: var(--text-on-primary);
}
.sidebar:popover-open {
  display: flex;
}
.sidebar::backdrop {
  background: rgb(0 0 0 / 50%);
}
.sidebar ul {
  padding: 0;
  list-style: none;
}
.sidebar-header {
  padding-left: 10px;
}
.sidebar-link {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  text-decoration: none;
}
.sidebar-link:hover {
  background: var(--primary-hover);
  color: var(--surface);
}
.sidebar-link[aria-current] {
  background: var(--surface);
  color: var(--primary);
  font-weight: 500;
}
.sidebar-link .badge {
  margin-left: auto;
}
.sidebar-footer {
  margin-top: auto;
  padding-top: 12px;
  border-top: 1px solid var(--primary-hover);
}
.sidebar-footer p {
  padding: 0 12px 4px;
  font-size: 0.8125rem;
}
.sidebar-footer strong {
  display: block;
  color: var(--surface);
  font-size: 0.9375rem;
}

.content {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: 1480px;
  padding: 20px 20px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
}
.page-header > div {
  min-width: 0;
}
.back-link {
  display: flex;
  align-items: center;
  gap: 2px;
  width: fit-content;
  min-height: var(--control-height);
  margin: -12px 0 0 -4px;
  color: var(--text-secondary);
  font-weight: 500;
  text-decoration: none;
}
.back-link:hover {
  color: var(--primary);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}
.narrow {
  width: 100%;
  max-width: 640px;
}

.public-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 28px;
  min-height: 100dvh;
  padding: 32px 20px;
  background: radial-gradient(
      circle at 50% calc(100% + 20vw),
      transparent 55vw,
      var(--accent) calc(55vw + 1px) calc(55vw + 10px),
      transparent calc(55vw + 11px)
    )
    var(--primary);
}
.public-card {
  width: 100%;
  max-width: 400px;
  padding: 28px 24px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

@media (width < 700px) {
  .page-header .actions:has(> :nth-child(2)) {
    width: 100%;
  }
  .page-header .actions > * {
    display: inline-flex;
    flex-grow: 1;
  }
  .page-header .actions form .button {
    flex-grow: 1;
  }
}

@media (width >= 900px) {
  body:has(.sidebar) {
    min-height: 100dvh;
    border-left: var(--sidebar-width) solid var(--primary);
  }
  .top-bar,
  .menu-button {
    display: none;
  }
  .sidebar {
    inset: 0 auto 0 0;
    display: flex;
    gap: 16px;
    width: var(--sidebar-width);
    padding-top: 24px;
  }
  .sidebar-link {
    min-height: 40px;
  }
  .content {
    padding: 28px 32px 56px;
  }
}

@media (width >= 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 340px;
  }
  .columns.form-columns {
    grid-template-columns: minmax(0, 640px) 300px;
  }
  .columns.equal {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
