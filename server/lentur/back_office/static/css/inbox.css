/* The inbox's panes: the thread list, the chat and the client. A phone shows one page of them. */

.inbox {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.threads,
.chat,
.client {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.threads {
  position: relative;
  overflow: hidden auto;
}
.threads ul {
  padding: 0;
  list-style: none;
}
.threads h2 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  padding: 0 16px;
}
.threads ul + h2,
.thread {
  border-top: 1px solid var(--border);
}
.threads :is(.muted, .actions) {
  padding: 16px;
}
.thread {
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  outline-offset: -2px;
  text-decoration: none;
}
.thread:hover {
  background: var(--background);
}
.thread[aria-current] {
  background: var(--fill);
  box-shadow: inset 3px 0 var(--primary);
}
.thread > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thread-preview {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.unanswered strong {
  font-weight: 700;
}
.unanswered .thread-preview {
  color: var(--primary);
}

.client {
  padding: 16px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.client section {
  display: grid;
  gap: 4px;
}
.client section + section {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.client .notice {
  padding: 10px;
  font-size: 0.875rem;
}
.client-row {
  display: grid;
  margin-inline: -8px;
  padding: 6px 8px;
  border-radius: var(--radius-control);
  text-decoration: none;
}
.client-row:hover {
  background: var(--fill);
}

@media (width < 1200px) {
  .no-chat,
  .has-chat .threads {
    display: none;
  }
  .chat {
    height: max(440px, 100dvh - 150px);
  }
}

@media (width >= 1200px) {
  .content:has(.inbox) {
    height: 100dvh;
    min-height: 560px;
    padding-bottom: 28px;
  }
  .inbox {
    flex: 1;
    grid-template-rows: auto minmax(0, 1fr);
    grid-template-columns: minmax(230px, 2fr) minmax(0, 4fr) minmax(220px, 1.8fr);
    min-height: 0;
  }
  .inbox > h1 {
    grid-column: 1 / -1;
  }
  .no-chat {
    display: grid;
    grid-column: span 2;
  }
  .no-chat .empty-state {
    justify-content: center;
  }
  .chat .chat-back {
    display: none;
  }
}
