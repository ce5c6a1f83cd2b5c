.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
  font-family: system-ui, sans-serif;
}

/* react-native-web's spinner ignores this preference, and redraws the page in every frame. */
@media (prefers-reduced-motion: reduce) {
  .preview * {
    animation: none !important;
  }
}

.phone,
.phone-app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: clip;
  isolation: isolate;
}

.framed {
  align-items: center;
  justify-content: center;
  gap: 48px;
  padding: 24px;
  background: #d9dee3;
}

.framed .phone {
  flex: none;
  width: 390px;
  height: 100%;
  max-height: 844px;
  border-radius: 40px;
  background: #14202b;
  box-shadow:
    0 0 0 8px #14202b,
    0 20px 48px #14202b59;
}

/* The camera island and the home bar. */
.framed .phone::before,
.framed .phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}

.framed .phone::before {
  top: 10px;
  width: 96px;
  height: 26px;
  background: #000;
}

.framed .phone::after {
  bottom: 7px;
  width: 128px;
  height: 5px;
  background: #8a949e;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures it. */
body:has(.framed) > [style*='safe-area-inset'] {
  padding-top: 44px !important;
  padding-bottom: 20px !important;
}

.consent-page {
  flex: 1;
  width: 100%;
  border: 0;
  background: #fff;
}

.call {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  padding: 30% 20px 20%;
  background: linear-gradient(#2b3a48, #14202b);
  color: #fff;
}

.call strong {
  font-size: 32px;
  font-weight: 500;
}

.call button {
  margin-top: auto;
  padding: 18px 48px;
  border: 0;
  border-radius: 32px;
  background: #c62839;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
