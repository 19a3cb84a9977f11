/* What the phone's operating system draws: launch screen, system bars and sheets. */

#launch-screen {
  position: fixed;
  inset: 0;
  z-index: 1;
  background: #6265f0 url('../../../assets/mark.svg') center / 96px no-repeat;
}

#second-tab-notice {
  position: absolute;
  inset: calc(50% + 72px) 32px auto;
  color: white;
  font: 15px/1.5 Roboto;
  text-align: center;
}

#second-tab-notice strong {
  display: block;
  font-size: 19px;
}

[data-system-bars='phone'] {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

[data-system-bars='compact'] {
  --inset-top: 24px;
  --inset-bottom: 20px;
}

[data-system-bars='landscape'] {
  --inset-top: 0px;
  --inset-bottom: 21px;
  --inset-side: 47px;
}

/* react-native-safe-area-context measures an element that is padded with the browser's insets. */
[data-system-bars] body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
  padding-inline: var(--inset-side, 0px) !important;
}

[data-system-bars] body::after {
  content: '';
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
  /* Draws the masked shapes in black or white, whichever contrasts with the app below. */
  backdrop-filter: grayscale(1) contrast(100) invert(1);
  mask:
    url('status-time.svg') left 32px top calc(var(--inset-top) / 2 - 6px) no-repeat,
    url('status-icons.svg') right 24px top calc(var(--inset-top) / 2 - 6px) no-repeat,
    url('home-bar.svg') center bottom 8px no-repeat;
}

/* A phone in landscape hides its status bar. */
[data-system-bars='landscape'] body::after {
  mask: url('home-bar.svg') center bottom 8px no-repeat;
}

.webcam {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  max-width: none;
  object-fit: cover;
  background: radial-gradient(circle at 50% 40%, #334155, #020617 80%);
}

.webcam[data-torch='true'] {
  filter: brightness(1.4);
}

.system-sheet {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 520px;
  margin: auto auto 0;
  padding: 12px 20px calc(20px + var(--inset-bottom, 0px));
  border-radius: 24px 24px 0 0;
  background: var(--surface);
  color: var(--text);
  font: 15px var(--font-family);
}

.system-sheet::backdrop {
  background: rgb(2 6 23 / 50%);
}

.system-sheet header,
.system-sheet footer {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.system-sheet h2 {
  font-size: 20px;
  font-weight: 700;
}

.system-sheet button,
.system-sheet a {
  padding: 14px 16px;
  border-radius: 14px;
  color: var(--accent);
  font-weight: 600;
  text-align: center;
}

.system-sheet footer > * {
  flex: 1;
  background: var(--accent-tint);
}

.shared-file-name {
  color: var(--secondary-text);
  overflow-wrap: anywhere;
}

.shared-file-page {
  height: 45vh;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
}

.shared-file-page iframe {
  width: 250%;
  height: 250%;
  padding: 40px;
  background: white;
  transform: scale(0.4);
  transform-origin: 0 0;
}

.device-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 40px;
  cursor: pointer;
}

.device-switch input {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat #94a3b8;
  cursor: inherit;
  transition: background 150ms;
}

.device-switch input:checked {
  background-color: #6265f0;
  background-position: right;
}
