body {
  margin: 0;
  background: #dde2ef;
  color: #0b1533;
  font: 13px/1.4 Roboto;
}

.workbench {
  display: flex;
  justify-content: center;
  gap: 28px;
  box-sizing: border-box;
  height: 100vh;
  padding: 0 16px;

  iframe {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #0b1226;
    border-radius: 52px;
    background: #0a2885;
    box-shadow: 0 18px 50px #0b153340;
  }

  aside {
    display: flex;
    flex: 0 1 552px;
    flex-wrap: wrap;
    align-content: safe center;
    gap: 0 12px;
    padding-top: 12px;
    overflow-y: auto;
  }

  aside > div {
    flex: 1 1 260px;
  }

  fieldset {
    display: grid;
    gap: 6px;
    min-width: 0;
    margin: 0 0 12px;
    padding: 12px 14px;
    border: 0;
    border-radius: 16px;
    background: #fff;
  }

  h2,
  p {
    margin: 0;
    font-size: inherit;
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    color: #a81d17;
  }

  small {
    display: block;
    color: #566084;
    font-size: 12px;
    font-weight: 400;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  select,
  input[type='number'] {
    box-sizing: border-box;
    width: 112px;
    padding: 3px 6px;
    border: 1px solid #c5cbe0;
    border-radius: 8px;
    background: none;
    font: inherit;
  }

  button {
    padding: 6px 10px;
    border: 0;
    border-radius: 10px;
    background: #e3eaff;
    color: #0a2885;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
  }

  button:disabled {
    opacity: 0.5;
  }

  .item {
    background: #f4f6fc;
    text-align: left;
  }

  button:hover {
    background: #cbd6ff;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
}
