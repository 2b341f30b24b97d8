.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--muted);
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--muted);
}
.banner .icon {
  margin-top: 0.08em;
}
.banner strong {
  display: block;
}
.success {
  background: var(--success-tint);
  color: var(--success);
}
.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.steps li {
  flex: 1 0 auto;
  white-space: nowrap;
}
.steps li::before {
  content: '';
  display: block;
  height: 5px;
  margin-bottom: 4px;
  border-radius: 3px;
  background: var(--muted);
}
.steps .reached::before {
  background: var(--status);
}
.steps [aria-current] {
  color: var(--text);
  font-weight: 600;
}
.steps.todo {
  --status: #6b7280;
}
.steps.in_progress {
  --status: #3b82f6;
}
.steps.in_review {
  --status: #f59e0b;
}
.steps.done {
  --status: #10b981;
}

/* Each page defines --participant and --on-participant in one class per participant. */
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: var(--participant);
  color: var(--on-participant);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.idea,
.participant-option {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border: 1px solid color-mix(in srgb, var(--participant) 30%, var(--surface));
  border-radius: 12px;
  background: color-mix(in srgb, var(--participant) 8%, var(--surface));
}
.participant-options {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
/* A long name widens its option instead of breaking inside a word. */
.participant-options li {
  flex: 1 1 9rem;
  max-width: 100%;
  overflow-wrap: break-word;
}
.participant-option > :last-child {
  min-width: 0;
}
.participant-option {
  height: 100%;
  min-height: 56px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.contribution-bar {
  display: flex;
  gap: 2px;
}
.contribution-bar span {
  flex: var(--idea-count);
  height: 6px;
  border-radius: 3px;
  background: var(--participant);
}
.legend {
  gap: 4px 16px;
  font-size: 0.875rem;
}
.legend li::before {
  content: '';
  display: inline-block;
  width: 0.75em;
  height: 0.75em;
  margin-inline-end: 6px;
  border-radius: 50%;
  background: var(--participant);
}

.notice {
  justify-items: center;
  padding: 48px 16px 16px;
  text-align: center;
}
.notice > .icon {
  box-sizing: content-box;
  width: 44px;
  height: 44px;
  margin-bottom: 8px;
  padding: 28px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  stroke-width: 1.6;
}

@page {
  margin: 16mm;
}

@media print {
  /* Browsers drop background colors by default, and here they identify the participants. */
  body {
    background: none;
    font-size: 10.5pt;
    print-color-adjust: exact;
    -webkit-print-color-adjust: exact;
  }
  header > div,
  main {
    max-width: none;
    padding-inline: 0;
  }
  footer {
    display: none;
  }
  .card {
    padding: 0;
    border: 0;
  }
  .idea {
    padding-block: 6px;
    break-inside: avoid;
  }
  .section-title {
    break-after: avoid;
  }
}
