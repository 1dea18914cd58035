.workbench {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 0 16px;
  background: #e9e7f6;
  color: #111827;
  font:
    14px/20px Poppins-Regular,
    sans-serif;

  aside {
    width: 420px;
    padding: 20px 0;
    overflow-y: auto;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 12px;
    padding: 16px;
    border-radius: 16px;
    background: #fff;
  }

  h2 {
    margin: 0;
    font: 16px/22px Poppins-SemiBold;
  }

  p {
    margin: 0;
    color: #4b5563;
  }

  button,
  select {
    padding: 8px 12px;
    border: 0;
    border-radius: 12px;
    background: #f0efff;
    color: #5243c9;
    font: 13px/18px Poppins-Medium;
    cursor: pointer;
  }

  label,
  .button-row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  label {
    justify-content: space-between;
  }

  summary {
    cursor: pointer;
  }

  pre {
    max-height: 240px;
    margin: 4px 0;
    overflow-y: auto;
    font-size: 12px;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

.phone-frame {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border: 9px solid #15122b;
  border-radius: 48px;
  background: #fff;
  container-type: size;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  @container (height > 700px) {
    &::after {
      content: '';
      position: absolute;
      inset: 11px 135px auto;
      height: 34px;
      border-radius: 17px;
      background: #000;
    }
  }
}
