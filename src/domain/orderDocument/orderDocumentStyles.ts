import { html } from './html';

// Paper has no dark mode, so the colors are fixed. iOS ignores the page counter.
export const ORDER_DOCUMENT_STYLES = html`<style>
  @page {
    margin: 14mm 14mm 16mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        8pt Helvetica,
        Roboto,
        Arial,
        sans-serif;
      color: #475569;
    }
  }
  body {
    margin: 0;
    font:
      9.5pt/1.4 Helvetica,
      Roboto,
      Arial,
      sans-serif;
    color: #0f172a;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 20pt;
    line-height: 1.2;
    color: #4e51c0;
  }
  h2 {
    font-size: 14pt;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 24pt;
    padding-bottom: 12pt;
    border-bottom: 2pt solid #4e51c0;
  }
  .label,
  th {
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.5pt;
    text-transform: uppercase;
    color: #475569;
  }
  .detail {
    font-size: 8.5pt;
    color: #475569;
  }
  .number {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .notice {
    margin-top: 12pt;
    padding: 6pt 10pt;
    border: 1pt solid #b45309;
    color: #92400e;
  }
  .fields {
    display: flex;
    gap: 20pt;
    margin: 14pt 0;
  }
  .field {
    flex: 1;
  }
  .value {
    white-space: pre-line;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr,
  .summary {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 6pt;
    text-align: left;
    vertical-align: top;
  }
  .lines {
    margin-top: 10pt;
  }
  .lines th {
    border-bottom: 1pt solid #0f172a;
    white-space: nowrap;
  }
  .lines .caption th {
    padding-left: 0;
    border: 0;
    font-size: 9.5pt;
    white-space: normal;
    color: #4e51c0;
  }
  .lines td {
    border-bottom: 0.5pt solid #cbd5e1;
  }
  .lines .part {
    width: 24%;
  }
  .lines .description {
    width: 44%;
  }
  .summary {
    display: flex;
    justify-content: space-between;
    gap: 32pt;
    padding-top: 12pt;
  }
  .summary .detail {
    padding-top: 3pt;
  }
  .summary table {
    flex: none;
    width: auto;
    min-width: 190pt;
  }
  .summary td {
    padding: 3pt 6pt;
    white-space: nowrap;
  }
  .total td {
    border-top: 1pt solid #0f172a;
    font-size: 12pt;
    font-weight: 700;
  }
</style>`;
