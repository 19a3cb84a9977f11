.workbench {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: 100% / 1fr 392px;
  background:
    radial-gradient(60% 70% at 36% 50%, rgb(98 101 240 / 22%), transparent),
    radial-gradient(var(--border) 1.2px, transparent 0) 0 0 / 22px 22px,
    var(--backdrop);
}

.stage {
  display: grid;
  grid-template: auto 1fr / 100%;
  gap: 14px;
  min-width: 0;
  padding: 14px 24px 20px;
}

.size-picker {
  justify-self: center;
  padding: 3px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
}

.size-picker button {
  padding: 5px 14px;
  border-radius: 99px;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 600;
}

.size-picker [aria-pressed='true'] {
  background: var(--accent-tint);
  color: var(--accent);
}

.stage-area {
  position: relative;
}

.device {
  --screen-radius: 22px;
  position: absolute;
  top: 50%;
  left: 50%;
  border-radius: calc(var(--screen-radius) + 12px);
  background: #05070d;
  box-shadow:
    inset 0 0 0 2px #3b4458,
    0 30px 70px -20px rgb(15 23 42 / 55%);
}

.device iframe {
  border-radius: var(--screen-radius);
}

.device[data-size='phone'] {
  --screen-radius: 44px;
}

/* The camera cutout. */
.device[data-size='phone']::after {
  content: '';
  position: absolute;
  top: 22px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #05070d;
}
