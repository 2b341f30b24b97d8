.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 20px 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  background: var(--surface);
  overflow-wrap: anywhere;

  &[open],
  & form {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
  }
  &::backdrop {
    background: rgb(10 10 10 / 45%);
  }
  & h2 {
    font-size: 20px;
    line-height: 28px;
  }
  & .button-row {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 12px;
  }
  & input {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: var(--background);
    color: inherit;
    font: inherit;
  }
  & .page-preview {
    height: min(340px, 36dvh);
    overflow: hidden;
    padding: 12px 0 0;
    border-radius: 12px;
    background: var(--background);
    text-align: center;
  }
  /* An A4 page with the document's print margins. */
  & iframe {
    width: 690px;
    height: 1020px;
    padding: 52px;
    border: 0;
    background: #ffffff;
    color-scheme: light;
    zoom: 0.33;
  }
}
