.notification-banner {
  position: fixed;
  z-index: 10000;
  inset: 24px 8px auto;
  display: grid;
  grid-template-columns: 38px 1fr;
  column-gap: 10px;
  padding: 12px 14px;
  border: 0;
  border-radius: 22px;
  background: rgb(245 245 247 / 94%);
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 30px rgb(0 0 0 / 22%);
  color: #111;
  font:
    14px/19px system-ui,
    Vazirmatn-Regular,
    sans-serif;
  text-align: start;
  cursor: pointer;
  animation: notification-banner 8s both;

  @media (height > 700px) {
    top: 54px;
  }

  @media (prefers-color-scheme: dark) {
    background: rgb(44 44 48 / 94%);
    color: #f5f5f7;
  }

  &::before {
    content: '';
    grid-row: span 2;
    align-self: center;
    height: 38px;
    border-radius: 9px;
    background: #fff url('./logo.svg') center / 30px no-repeat;
  }

  span {
    max-height: 4lh;
    overflow: hidden;
    white-space: pre-line;
  }
}

@keyframes notification-banner {
  0%,
  100% {
    translate: 0 -200px;
  }

  4%,
  96% {
    translate: 0;
  }
}
