.task-list {
  padding: 0;
  list-style: none;
}
.task-list > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
}
.task-list > li:last-child {
  padding-bottom: 0;
}
.task-list > li > div:first-of-type {
  flex: 1 1 220px;
  min-width: 0;
}
.task-marker {
  display: grid;
  place-items: center;
  align-self: start;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--accent-fill);
  color: var(--accent);
  font-weight: 700;
}
.task-marker.done {
  background: var(--success-fill);
  color: var(--success);
}

.studio-day {
  gap: 12px;
  margin-top: 8px;
}
.studio-day > h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 12px;
  font-size: 1.125rem;
}
.studio-day .columns {
  gap: 12px;
}
.studio-day .meter {
  min-width: 72px;
  margin-top: 4px;
}

@media (width < 700px) {
  .task-list > li > :nth-child(3) {
    margin-left: 48px;
  }
  .studio-day .meter {
    clear: both;
  }
}

@media (width >= 1100px) {
  .studio-day .columns {
    grid-template-columns: minmax(0, 1fr) calc((100% - 36px) / 4);
  }
}
