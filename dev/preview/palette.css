/* The frame and the stand-ins follow the system's color scheme, as a phone's own sheets do. */
.phone-frame,
.system-sheet {
  color-scheme: light dark;
  --background: light-dark(#edf1f6, #121212);
  --surface: light-dark(#ffffff, #1e1e1e);
  --border: light-dark(#dce2ea, #383838);
  --text-secondary: light-dark(#566378, #9aa8bc);
  --primary: light-dark(#006bc7, #4da9f5);
  --on-primary: light-dark(#ffffff, #0a0a0a);
  --primary-tint: light-dark(#e5f1fc, #12293d);
  color: light-dark(#0a0a0a, #ffffff);
  font:
    15px/22px Poppins_400Regular,
    system-ui,
    sans-serif;

  & :is(h1, h2, strong, a, button) {
    font-family: Poppins_600SemiBold, system-ui, sans-serif;
    font-weight: normal;
  }
  & :is(h1, h2, p) {
    margin: 0;
  }
  & p {
    color: var(--text-secondary);
  }
  & :is(a, button) {
    display: flex;
    align-items: center;
    justify-content: center;
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 10px;
    background: var(--primary-tint);
    color: var(--primary);
    font-size: 15px;
    text-decoration: none;
    cursor: pointer;
    &:active {
      opacity: 0.7;
    }
    &.primary {
      background: var(--primary);
      color: var(--on-primary);
    }
  }
}
