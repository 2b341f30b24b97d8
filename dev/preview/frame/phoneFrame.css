.phone-frame {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: var(--background);

  & iframe {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border: 8px solid light-dark(#0a0a0a, #383838);
    border-radius: 32px;
    box-shadow: 0 24px 60px rgb(10 10 10 / 25%);
  }
  & aside {
    display: grid;
    gap: 16px;
    width: 280px;
  }
  & h1 {
    font-size: 26px;
    line-height: 34px;
  }
  & section {
    display: grid;
    justify-items: start;
    gap: 4px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
  }
  & code {
    font-size: 14px;
    user-select: all;
  }
}
