@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
}

/* A short phone has a home button and no notch. */
@media (max-height: 600px) {
  :root {
    --status-bar-height: 20px;
    --home-bar-height: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw neither permanent scroll bars nor a focus ring around text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A page cannot set env(safe-area-inset-*), so override the padding that uses it. */
body:has(.system-bars) > [style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

/* The filter draws the bars in black on light content and in white on dark content. */
.system-bars::before,
.system-bars::after {
  content: '';
  position: fixed;
  z-index: 100000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.system-bars::before {
  inset: 0 0 auto;
  height: var(--status-bar-height);
  mask: url('./statusBar.svg') center / contain no-repeat;
}

.system-bars::after {
  inset: auto 33% calc(var(--home-bar-height) - 26px);
  height: 5px;
  border-radius: 3px;
}

.notifications {
  position: fixed;
  inset: var(--status-bar-height) 8px auto;
  z-index: 100000;
  display: grid;
  gap: 8px;
}

.notifications button {
  display: grid;
  gap: 2px;
  padding: 14px 16px 14px 64px;
  border: 0;
  border-radius: 22px;
  background: #f2f3f7 url('../favicon.svg') 14px center / 38px no-repeat;
  box-shadow: 0 8px 28px #0004;
  color: #111;
  font: 14px Roboto;
  text-align: left;
  cursor: pointer;
}

.date-picker {
  margin: 8px 0;
  padding: 14px;
  border: 1px solid #8890ad;
  border-radius: 14px;
  color-scheme: light dark;
  font: 16px Roboto;
}

.wallet-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 54px;
  border: 1px solid #555;
  border-radius: 16px;
  background: #000;
  color: #fff;
  font: 600 16px Roboto;
  cursor: pointer;
}
