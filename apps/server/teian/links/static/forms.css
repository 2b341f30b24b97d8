.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button.tinted {
  background: var(--primary-tint);
  color: var(--primary);
}
.text-link {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 4px;
  font-weight: 600;
  text-decoration: none;
}
.button:active,
.text-link:active,
.participant-option:active {
  opacity: 0.7;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}
/* iOS zooms in on a focused field whose text is smaller than 16px. */
textarea,
select {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
select + .button {
  margin-top: 8px;
}
textarea {
  resize: vertical;
  scroll-margin-top: 7rem;
}
select {
  padding-right: 40px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentColor 50%) right 22px center / 6px 6px no-repeat,
    linear-gradient(135deg, currentColor 50%, transparent 50%) right 16px center / 6px 6px no-repeat,
    var(--background);
}
textarea:focus-visible,
select:focus-visible {
  outline-offset: -1px;
}
textarea[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}
.field-success {
  display: flex;
  gap: 6px;
  color: var(--success);
  font-size: 0.875rem;
}
