#tools {
  color: var(--text);
  font: 14px/1.35 var(--font-family);
}

.panel {
  display: grid;
  grid-template: auto 1fr auto / 100%;
  height: 100%;
  border-left: 1px solid var(--border);
  background: var(--surface);
}

.panel > header {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 14px 20px;
  border-bottom: 1px solid var(--border);
}

.panel > header img {
  width: 40px;
  padding: 5px;
  border-radius: 12px;
  background: #6265f0;
}

.panel > header div {
  flex: 1;
}

.panel h1 {
  font-size: 18px;
  font-weight: 800;
}

.panel :is(header p, small) {
  display: block;
  color: var(--secondary-text);
  font-size: 12px;
}

.panel strong {
  display: block;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.panel > footer {
  padding: 10px 20px;
  border-top: 1px solid var(--border);
  background: var(--raised);
  font-size: 13px;
}

.panel-sections {
  display: grid;
  gap: 18px;
  align-content: start;
  padding: 16px 20px;
  overflow-y: auto;
  scrollbar-color: var(--border) transparent;
  scrollbar-width: thin;
}

.panel h2 {
  margin-bottom: 6px;
  color: var(--secondary-text);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.09em;
  text-transform: uppercase;
}

.panel > header :is(a, button),
.panel-actions button {
  padding: 9px 12px;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 13px;
  font-weight: 600;
}

.panel-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 6px;
}

.panel-actions button {
  flex: auto;
}

.panel-actions input {
  flex: 3;
  min-width: 0;
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: none;
  font-size: 13px;
  text-overflow: ellipsis;
}

.panel-row {
  display: flex;
  gap: 12px;
  align-items: center;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: 12px;
  text-align: left;
}

.panel-row:hover {
  background: var(--raised);
}

.panel :is(button, a):active {
  opacity: 0.7;
}

.initials {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 12px;
  font-weight: 700;
}

.qr-code {
  flex: none;
  width: 56px;
  padding: 5px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: white;
}

.latest-code {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--accent-tint);
}

.panel .latest-code strong {
  color: var(--accent);
  font-size: 26px;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.18em;
}

.latest-code button {
  flex: none;
  padding: 10px 14px;
  border-radius: 10px;
  background: #5558e3;
  color: white;
  font-weight: 600;
}

.messages > summary {
  padding-top: 8px;
  color: var(--secondary-text);
  font-size: 13px;
  cursor: pointer;
}

.message {
  padding: 8px 0;
  border-bottom: 1px solid var(--border);
}

.message summary {
  list-style: none;
  cursor: pointer;
}

.message p {
  margin-top: 8px;
  font-size: 13px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

/* In a phone-sized window the panel is a drawer, opened by a handle inside the app's gutter. */
.panel-handle {
  position: fixed;
  top: 45%;
  right: 0;
  z-index: 10000;
  width: 14px;
  height: 64px;
  border-radius: 10px 0 0 10px;
  background: linear-gradient(white, white) center / 2px 24px no-repeat rgb(71 85 105 / 70%);
}

.panel-drawer {
  width: min(392px, 100%);
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0 0 0 auto;
  color: inherit;
}
