button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
.button,
.icon-button,
::file-selector-button,
summary {
  cursor: pointer;
}
.button {
  display: inline-flex;
  justify-content: center;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
.button:hover {
  filter: brightness(0.96);
}
.button:active {
  transform: scale(0.98);
}
.button.primary {
  background: var(--primary-fill);
  color: var(--on-fill);
}
.button.primary:hover {
  background: var(--header-chip);
  filter: none;
}
.button.danger {
  background: var(--danger-fill);
  color: var(--on-fill);
}
.button.plain {
  padding-inline: 8px;
  background: none;
  font-weight: 600;
}
.button.plain:hover {
  text-decoration: underline;
}
.single-action > .button {
  width: 100%;
}
.button[aria-busy] {
  cursor: progress;
}
.button[aria-busy] .icon {
  display: none;
}
.button[aria-busy]::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@media (prefers-reduced-motion) {
  .button[aria-busy]::before {
    animation: none;
  }
}
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--secondary-text);
}
.icon-button:hover {
  background: var(--raised);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 16px;
}
.field label,
legend {
  font-size: 0.875rem;
  font-weight: 650;
}
.field :is(input, select, textarea),
.search input {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  outline-offset: -1px;
}
.field textarea {
  resize: vertical;
}
.field input[type='file'] {
  padding: 12px;
  border-style: dashed;
  background: var(--background);
  color: var(--secondary-text);
}
::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
}
.field input.code {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.4em;
  text-align: center;
}
.field [aria-invalid]:is(input, select, textarea) {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.hint {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.field-error {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
.field-error .icon {
  width: 18px;
  height: 18px;
}
::placeholder {
  color: var(--secondary-text);
}

.search {
  position: relative;
  flex: 0 1 19rem;
}
.search .icon {
  position: absolute;
  top: 12px;
  left: 12px;
  color: var(--secondary-text);
}
.search input {
  padding-left: 40px;
}
@media (width < 46rem) {
  .search {
    flex-grow: 1;
  }
}

fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 6px;
  padding: 0;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: 1px solid var(--card-border);
  border-radius: 12px;
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-tint);
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--primary-fill);
}
.choice .secondary {
  display: block;
}

.input-cell {
  width: 8.5rem;
  min-width: 5.75rem;
}
.input-cell input {
  text-align: right;
  appearance: textfield;
}
.input-cell ::-webkit-inner-spin-button {
  display: none;
}
.text-input-cell {
  min-width: 8rem;
}
td:has(.field) {
  padding-block: 8px;
}

summary {
  padding-block: 10px;
  border-radius: 8px;
  color: var(--primary);
  font-weight: 600;
}
details[open] > summary {
  margin-bottom: 4px;
}
.confirmation > summary {
  color: var(--danger);
  list-style: none;
  text-align: center;
}

@media (width < 30rem) {
  .field-row {
    grid-template-columns: minmax(0, 1fr);
  }
}
