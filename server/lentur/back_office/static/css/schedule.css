/* The week view, and the schedule's forms and confirmations. */

.week-picker {
  display: flex;
  border: 1px solid var(--primary);
  border-radius: var(--radius-control);
  background: var(--surface);
}
.week-picker a {
  display: grid;
  place-items: center;
  min-width: var(--control-height);
  min-height: calc(var(--control-height) - 2px);
  padding-inline: 4px;
  border-radius: inherit;
  font-weight: 700;
  text-decoration: none;
}
.week-picker a:hover {
  background: var(--fill);
}

.day-links {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
}
.day-links a {
  display: grid;
  padding-block: 4px 6px;
  border-bottom: 3px solid transparent;
  font: 700 1rem/1.5 var(--font-heading);
  text-align: center;
  text-decoration: none;
}
.day-links .eyebrow {
  letter-spacing: 0;
}
.day-links a[aria-current] {
  border-color: var(--primary);
}

.week {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px 10px;
}
/* The margin clears the sticky top bar. */
.week-day {
  display: flex;
  flex-direction: column;
  gap: 8px;
  scroll-margin-top: 72px;
}
.week-day h2 {
  padding-bottom: 6px;
  border-bottom: 4px solid var(--border);
}
.week-day h2[aria-current] {
  border-color: var(--primary);
  color: var(--primary);
}

.class-card {
  position: relative;
  display: grid;
  grid-template-columns: 64px minmax(0, 1fr);
  gap: 2px 8px;
  padding: 10px 12px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  text-decoration: none;
}
.class-card:hover {
  border-color: var(--primary);
}
.class-card:active {
  background: var(--fill);
}
.class-card > :not(.class-card-time) {
  grid-column: -2;
}
.class-card-time {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-weight: 500;
}
.class-card-time .icon {
  color: var(--text-secondary);
}
.class-card-title {
  align-self: center;
  font: 700 0.875rem/1.3 var(--font-heading);
}
.class-card-details {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}
.class-card-details > :first-child {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.class-card .meter {
  margin-top: 4px;
}
.class-card:not(:has(.meter)) {
  padding-bottom: 22px;
}

.class-card.cancelled {
  background: none;
  color: var(--text-secondary);
}
.class-card.cancelled .class-card-title {
  text-decoration: line-through;
}
.class-card.needs-trainer {
  border-color: var(--warning);
  background: var(--warning-fill);
}
.class-card.needs-trainer .caption {
  color: var(--warning);
}

.add-class {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: var(--control-height);
  border: 1px dashed var(--border);
  border-radius: var(--radius-card);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-decoration: none;
}
.add-class:hover {
  border-color: var(--primary);
  color: var(--primary);
}

.closed-day {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 2px;
  padding: 20px 8px;
  border-radius: var(--radius-card);
  background: repeating-linear-gradient(135deg, var(--fill) 0 8px, var(--background) 8px 16px);
  overflow-wrap: anywhere;
  text-align: center;
}

.skipped-classes,
.affected-classes {
  padding: 0;
  list-style: none;
}
.skipped-classes li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 20px;
  margin-top: 4px;
}
.skipped-classes .actions {
  column-gap: 20px;
}
.skipped-classes a {
  padding-block: 11px;
  font-weight: 500;
}

.affected-classes {
  margin-top: -8px;
}
.affected-classes li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-block: 8px;
  border-bottom: 1px solid var(--border);
}
.affected-classes .caption {
  display: block;
}
.effects {
  margin-top: 4px;
  padding-left: 18px;
}

.class-form {
  max-width: 1100px;
}
.class-form .columns {
  align-items: stretch;
}
.class-form .paired {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.class-form:not(:has([name='is_weekly']:checked)) .weekly-fields:not(:has(.field-error)) {
  display: none;
}
.weekly-fields .options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(40px, 1fr));
  gap: 4px;
}

.weekly-fields .option {
  flex-direction: column;
  gap: 4px;
  padding: 10px 0 6px;
  font-size: 0.875rem;
}

.scope-options .options,
.scope-links {
  flex-direction: column;
}
.scope-links a {
  text-decoration: none;
}
.scope-links a:is(:hover, [aria-current]) {
  border-color: var(--primary);
}

@media (width < 700px) {
  .page-header .actions:has(.week-picker),
  .week-picker {
    justify-content: space-between;
    width: 100%;
  }

  .week-picker ~ .button {
    flex: 1;
    padding-inline: 8px;
  }
}

@media (width >= 1100px) {
  .day-links {
    display: none;
  }
  .week {
    grid-template-columns: repeat(7, minmax(0, 1fr));
  }
  .class-card {
    grid-template-columns: minmax(0, 1fr);
    padding-inline: 10px;
  }
  .class-card-title {
    font-size: 0.8125rem;
  }
}
