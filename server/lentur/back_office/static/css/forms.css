/* Forms and the fields in macros/forms.html. */

.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.form-actions {
  margin-top: 4px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
  gap: 16px;
}
.field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field-label,
.field legend {
  display: flex;
  align-items: baseline;
  gap: 8px;
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}
.field-notes p {
  margin-top: 6px;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.875rem;
}
.field-error .icon {
  margin-top: 2px;
}

/* iOS zooms in on a control whose text is smaller than 16px. */
:where(input:not([type='checkbox'], [type='radio']), select, textarea) {
  width: 100%;
  min-height: var(--control-height);
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 1rem;
}
input,
select,
textarea {
  font-size: 1rem;
}
textarea {
  display: block;
  min-height: 96px;
  resize: vertical;
}
::placeholder {
  color: var(--text-secondary);
}
:is(input:not([type='checkbox'], [type='radio']), select, textarea):focus-visible {
  outline: 2px solid var(--focus-color, var(--primary));
  outline-offset: -1px;
}
[aria-invalid='true'] {
  --focus-color: var(--danger);

  border-color: var(--danger);
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.option,
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  cursor: pointer;
}
.option {
  padding: 6px 14px 6px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
}
.option:has(:checked) {
  border-color: var(--primary);
}

.search {
  position: relative;
  display: flex;
  gap: 8px;
  max-width: 640px;
}
.search > .icon {
  position: absolute;
  top: 13px;
  left: 12px;
  color: var(--text-secondary);
}
.search input {
  min-width: 0;
  padding-left: 40px;
}

.field-row.compact {
  grid-template-columns: repeat(auto-fill, minmax(128px, 1fr));
}
input.inline {
  width: auto;
}

@media (width < 700px) {
  .search > .icon {
    display: none;
  }
  .search input {
    padding-left: 12px;
  }
}
