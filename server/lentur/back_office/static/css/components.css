/* Buttons, tags, notices, cards and the other parts in macros/ui.html. */

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 4px 16px;
  border: 1px solid var(--primary);
  border-radius: var(--radius-control);
  background: var(--primary);
  color: var(--surface);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:hover {
  background: var(--primary-hover);
}
.button:active,
.button:disabled,
[aria-busy='true'] .button {
  opacity: 0.6;
}
.button.danger {
  border-color: var(--danger);
  background: var(--danger);
}
.button.secondary,
.button.quiet {
  background: var(--surface);
  color: var(--primary);
}
.button.quiet {
  border-color: var(--border);
}
.button:is(.secondary, .quiet).danger {
  color: var(--danger);
}
.button:is(.secondary, .quiet):hover {
  background: var(--fill);
}
.button.small {
  padding-inline: 12px;
  font-size: 0.875rem;
  white-space: nowrap;
}

.tag {
  display: inline-block;
  padding: 2px 8px;
  border-radius: var(--radius-control);
  font: 500 0.8125rem/1.25rem var(--font-body);
  white-space: nowrap;
}
.tag,
.notice {
  background: var(--fill);
  color: var(--primary);
}
:is(.tag, .notice).success {
  background: var(--success-fill);
  color: var(--success);
}
:is(.tag, .notice).warning {
  background: var(--warning-fill);
  color: var(--warning);
}
:is(.tag, .notice).danger {
  background: var(--danger-fill);
  color: var(--danger);
}
.tag.accent {
  background: var(--accent-fill);
  color: var(--accent);
}
.badge {
  min-width: 22px;
  padding: 0 6px;
  border-radius: var(--radius-control);
  background: var(--accent);
  color: var(--surface);
  font: 700 0.75rem/22px var(--font-body);
  text-align: center;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-card);
}
.notice > .icon {
  margin-top: 2px;
}
.notice > div {
  min-width: 0;
}

.card,
.stat,
.table-frame,
.empty-state {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
  padding: 20px;
}

.stats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(134px, 1fr));
  gap: 12px;
}
.stat {
  padding: 14px 16px;
}
.stat-value {
  margin-top: 4px;
  font: 700 clamp(1rem, 0.75rem + 1vw, 1.5rem) / 1.3 var(--font-heading);
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
  border-top: 1px solid var(--border);
}
.facts > div:first-child {
  padding-top: 0;
  border-top: 0;
}
.facts > div:last-child {
  padding-bottom: 0;
}
.facts dt {
  max-width: 60%;
  flex: none;
  color: var(--text-secondary);
}
.facts dd {
  min-width: 0;
  text-align: right;
}

.meter {
  display: block;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background: var(--border);
}
.meter > span {
  display: block;
  height: 100%;
  border-radius: inherit;
  background: var(--primary);
}
.meter.full > span {
  background: var(--accent);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 48px 20px;
  text-align: center;
}
:is(.card, .public-card) .empty-state {
  padding: 16px 0;
  border: 0;
}
.empty-state p {
  max-width: 44ch;
  color: var(--text-secondary);
}
.empty-state .button {
  margin-top: 12px;
}
.empty-state-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--accent);
}

.tabs {
  display: flex;
  flex: none;
  gap: 24px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border-bottom: 3px solid transparent;
  outline-offset: -2px;
  color: var(--text-secondary);
  font: 700 0.8125rem/1 var(--font-heading);
  letter-spacing: 0.5px;
  text-decoration: none;
  text-transform: uppercase;
  white-space: nowrap;
}
.tabs a:hover,
.tabs a[aria-current] {
  color: var(--primary);
}
.tabs a[aria-current] {
  border-color: var(--primary);
}

@media (width >= 900px) and (pointer: fine) {
  .button.small {
    min-height: 36px;
  }
}

.facts strong,
.facts .total dt {
  color: var(--primary);
}
.facts .total :is(dt, dd) {
  font: 700 1.125rem/1.4 var(--font-heading);
}

.button-list,
.button-list form {
  display: grid;
  gap: 8px;
}
.effects {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}
