.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.secondary {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.overline {
  color: var(--secondary-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.figure {
  font-size: 1.625rem;
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.user-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.text-muted {
  color: var(--secondary-text);
}
.text-success {
  color: var(--success);
}
.text-info {
  color: var(--info);
}
.text-warning {
  color: var(--warning);
}
.text-danger {
  color: var(--danger);
}
.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}
.tone-success {
  background: var(--success-tint);
  color: var(--success);
}
.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}
.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}
.tone-info {
  background: var(--info-tint);
  color: var(--info);
}
.tone-neutral {
  background: var(--neutral-tint);
  color: var(--neutral);
}

.card {
  position: relative;
  padding: 20px;
  border: 1px solid var(--card-border);
  border-radius: 20px;
  background: var(--card);
}
.card.flush {
  padding: 0;
  overflow: hidden;
}
.card.stack > h2::before,
.card-header h2::before {
  content: '';
  display: inline-block;
  width: 4px;
  height: 16px;
  margin-right: 8px;
  border-radius: 2px;
  background: var(--primary-fill);
  vertical-align: -2px;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
  padding: 20px 20px 4px;
}
.card-footer {
  padding: 8px 12px;
  border-top: 1px solid var(--card-border);
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px 3px 8px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 650;
  white-space: nowrap;
}
.chip .icon {
  width: 15px;
  height: 15px;
  stroke-width: 2.2;
}
.badge {
  min-width: 22px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 999px;
  background: var(--danger-fill);
  color: var(--on-fill);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  font-weight: 600;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 800;
}
.person {
  display: flex;
  align-items: center;
  gap: 12px;
}
.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}
.notes {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding-inline: 16px;
  border: 1px solid var(--card-border);
  border-radius: 999px;
  background: var(--card);
  color: var(--neutral);
  font-weight: 600;
  text-decoration: none;
}
.tabs a:hover {
  border-color: var(--primary);
}
.tabs a[aria-current] {
  border-color: transparent;
  background: var(--primary-fill);
  color: var(--on-fill);
}
.pager {
  display: flex;
  justify-content: end;
  gap: 8px;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px 10px;
  text-align: left;
}
:is(th, td):first-child {
  padding-left: 20px;
}
:is(th, td):last-child {
  padding-right: 20px;
}
th {
  padding-top: 16px;
  color: var(--secondary-text);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
tbody tr {
  position: relative;
  border-top: 1px solid var(--card-border);
}
td .secondary {
  display: block;
}
td .clamp {
  display: -webkit-box;
  max-width: 26rem;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
td:first-child .secondary {
  overflow-wrap: anywhere;
}
.row-link {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
tr:has(.row-link):hover {
  background: var(--background);
}
tr:hover .row-link,
.tiles .card:hover .row-link {
  color: var(--primary);
}
.tiles .card:hover {
  border-color: var(--primary);
}
.main-column {
  width: 100%;
}
.amount-column {
  min-width: 8.5rem;
}
.download-cell {
  width: 11rem;
}
td.download-cell {
  padding-block: 2px;
}
.cell-reference {
  overflow-wrap: anywhere;
}
.indented {
  display: block;
  padding-left: 20px;
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 8px 16px;
}
.facts dt {
  color: var(--secondary-text);
}
.facts dd {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.facts .total {
  padding-top: 4px;
  color: inherit;
  font-weight: 800;
}
.facts dd.total {
  font-size: 1.375rem;
}
.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-block: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--neutral-tint);
  color: var(--primary-fill);
  appearance: none;
}
progress.is-low {
  color: var(--warning);
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: currentcolor;
}
progress::-moz-progress-bar {
  background: currentcolor;
}

.timeline {
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  margin-left: 5px;
  padding: 0 0 16px 20px;
}
.timeline li:last-child {
  padding-bottom: 0;
}
.timeline li::before {
  content: '';
  position: absolute;
  top: 6px;
  left: -4px;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--primary-fill);
}
.timeline li:not(:last-child)::after {
  content: '';
  position: absolute;
  inset: 20px auto -2px 0;
  width: 2px;
  background: var(--card-border);
}
.timeline span.secondary {
  display: block;
}

.thread {
  display: grid;
  gap: 20px;
  list-style: none;
}
.thread li {
  display: grid;
  justify-items: start;
  gap: 4px;
  max-width: 85%;
}
.thread .is-reply {
  justify-items: end;
  justify-self: end;
}
.bubble {
  padding: 10px 14px;
  border-radius: 4px 16px 16px;
  background: var(--raised);
}
.is-reply .bubble {
  border-radius: 16px 4px 16px 16px;
  background: var(--primary-fill);
  color: var(--on-fill);
}
.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}
.photos img {
  display: block;
  width: 96px;
  height: 96px;
  border-radius: 12px;
  object-fit: cover;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  max-width: 30rem;
  margin-inline: auto;
  padding: 56px 20px;
  text-align: center;
}
.empty h2 {
  font-size: 1.125rem;
}
.empty .secondary {
  font-size: inherit;
  overflow-wrap: anywhere;
}
.empty .button {
  margin-top: 12px;
}
.empty-icon {
  margin-bottom: 10px;
  padding: 20px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
}
.empty-icon .icon {
  display: block;
  width: 32px;
  height: 32px;
}

@media (width < 46rem) {
  th,
  td {
    padding-inline: 6px;
  }
  :is(th, td):first-child {
    padding-left: 14px;
  }
  :is(th, td):last-child {
    padding-right: 14px;
  }
  .card-header {
    padding-inline: 14px;
  }
  .amount-column,
  .download-cell {
    width: 0;
    min-width: 0;
  }
  .statistics {
    grid-template-columns: repeat(auto-fit, minmax(6.75rem, 1fr));
    gap: 8px;
  }
  .statistics .card {
    padding: 12px;
  }
  .statistics .overline {
    letter-spacing: 0;
  }
}
