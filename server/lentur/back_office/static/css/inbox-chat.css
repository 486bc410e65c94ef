/* The chat pane: its header, messages and composer. */

.chat {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
.chat-header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  border-bottom: 1px solid var(--border);
}
.chat-header > div {
  flex: 1;
  min-width: 0;
}
.chat-back {
  display: grid;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  margin: 0 -4px 0 -12px;
}

/* The reversed direction keeps the view at the latest message as rows are added. */
.chat-history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  outline-offset: -2px;
  background: var(--background);
}
.chat-rows,
.messages,
.uploads {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.chat-rows {
  padding: 16px;
}
.chat-rows > .button {
  align-self: center;
}
.messages {
  padding: 0;
  list-style: none;
}
.uploads:not(:has(*)) {
  display: none;
}
.uploads .notice > div {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px 12px;
  font-size: 0.875rem;
}
.uploads .notice p {
  flex: 1 1 160px;
  min-width: 0;
}

.message {
  display: grid;
  gap: 4px;
  max-width: min(88%, 440px);
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.message.from-client {
  align-self: start;
  border-bottom-left-radius: var(--radius-control);
}
.message.from-studio {
  align-self: end;
  border-bottom-right-radius: var(--radius-control);
}
.message.from-studio:not(.voice) {
  --text-secondary: var(--text-on-primary);
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}
.message.voice {
  width: 360px;
  gap: 8px;
}
.message.video {
  padding: 4px 4px 8px;
}
.message.video .message-time {
  padding-inline: 10px;
}
.message video {
  width: 280px;
  max-width: 100%;
  height: auto;
  max-height: 320px;
  border-radius: var(--radius-card);
}
.chat audio {
  width: 100%;
  height: var(--control-height);
}
.message-time {
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: right;
}

.transcript {
  font-size: 0.875rem;
}
.transcript .notice {
  padding: 8px 10px;
}
.transcript summary {
  display: flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  min-height: 36px;
  font-weight: 500;
  text-decoration: underline;
  text-underline-offset: 3px;
  cursor: pointer;
}

.composer {
  padding: 12px 16px;
  border-top: 1px solid var(--border);
}
.chat .form {
  gap: 8px;
}
.composer textarea {
  min-height: 64px;
  max-height: 160px;
  field-sizing: content;
  resize: none;
}
.composer .actions > :last-child {
  margin-left: auto;
}
.composer .field-error:not(:empty) {
  margin-bottom: 8px;
}
.composer .form > p > * {
  display: block;
}
.composer progress {
  width: 100%;
  accent-color: var(--accent);
}
.recorder {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-variant-numeric: tabular-nums;
}
.recorder-dot {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 4px;
  border-radius: 50%;
  background: var(--danger);
}

@media (pointer: coarse) {
  .transcript summary {
    min-height: var(--control-height);
  }
}
