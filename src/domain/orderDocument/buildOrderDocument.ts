import type { Order, OrderLine, OrderStatus, Supplier } from '../../services/generated';
import { formatDate } from '../formatDate';
import { formatQuantity } from '../formatQuantity';
import { formatMoney, formatUnitPrice, sumAmounts } from '../money';
import { html } from './html';
import { ORDER_DOCUMENT_STYLES } from './orderDocumentStyles';

interface OrderDocumentRequest {
  order: Order;
  organizationName: string;
  siteName: string;
  /** Limits the document to this supplier's lines, so it reveals no other supplier's prices. */
  supplier?: Supplier;
}

const STATUS_NOTICES: Partial<Record<OrderStatus, string>> = {
  pending: 'Awaiting approval. Do not ship until this order is approved.',
  cancelled: 'This order was cancelled. Do not ship.',
};

export function listOrderSuppliers(lines: readonly OrderLine[]): Supplier[] {
  const names = new Map(lines.map(line => [line.supplierId, line.supplierName]));
  return [...names].map(([id, name]) => ({ id, name }));
}

function renderField(label: string, value: string) {
  return html`<div class="field">
    <p class="label">${label}</p>
    <p class="value">${value}</p>
  </div>`;
}

function renderLine(line: OrderLine, lineNumber: number, currency: string) {
  const destinations = line.allocations
    .map(({ unitCode, quantity }) => `${unitCode} (${formatQuantity(quantity)})`)
    .join(', ');
  return html`<tr>
    <td class="number">${String(lineNumber)}</td>
    <td class="part">
      <strong>${line.partNumber}</strong>
      <p class="detail">${line.supplierSku && `SKU ${line.supplierSku}`}</p>
    </td>
    <td class="description">
      ${line.name}
      <p class="detail">${line.manufacturer} · For ${destinations}</p>
    </td>
    <td class="number">${formatQuantity(line.quantity)}</td>
    <td class="number">${formatUnitPrice(line.unitPrice, currency)}</td>
    <td class="number">${formatMoney(line.amount, currency)}</td>
  </tr>`;
}

// The caption is a header row, so that each further page names its supplier and order.
function renderSupplierLines(supplier: Supplier, order: Order) {
  const lines = order.lines.filter(line => line.supplierId === supplier.id);
  return html`<table class="lines">
    <thead>
      <tr class="caption">
        <th colspan="6">${supplier.name} · ${order.number}</th>
      </tr>
      <tr>
        <th class="number">#</th>
        <th>Part number</th>
        <th>Description</th>
        <th class="number">Qty</th>
        <th class="number">Unit price</th>
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map((line, index) => renderLine(line, index + 1, order.currency))}
    </tbody>
  </table>`;
}

function listCosts({ order, supplier }: OrderDocumentRequest): [label: string, amount: string][] {
  const lines = order.lines.filter(line => !supplier || line.supplierId === supplier.id);
  if (lines.length < order.lines.length) {
    // Tax and freight belong to the whole order and are not divided among its suppliers.
    const amounts = lines.map(line => line.amount);
    return [['Total before tax and freight', sumAmounts(amounts, order.currency)]];
  }
  return [
    ['Subtotal', order.subtotal],
    ['Tax', order.tax],
    ['Freight', order.freight],
    ['Total', order.total],
  ];
}

function renderSummary(request: OrderDocumentRequest) {
  const { number, poNumber, currency } = request.order;
  const rows = listCosts(request).map(
    ([label, amount], index, costs) =>
      html`<tr class="${index === costs.length - 1 ? 'total' : null}">
        <td>${label}</td>
        <td class="number">${formatMoney(amount, currency)}</td>
      </tr>`,
  );
  return html`<div class="summary">
    <p class="detail">Quote ${number} and ${poNumber} on every packing slip and invoice.</p>
    <table>
      ${rows}
    </table>
  </div>`;
}

function getFileName({ order, supplier }: OrderDocumentRequest): string {
  const name = supplier ? `${order.number} ${supplier.name}` : order.number;
  return `Order-${name.replace(/[^A-Za-z0-9]+/g, '-').slice(0, 80)}.pdf`;
}

export function buildOrderDocument(request: OrderDocumentRequest) {
  const { order, organizationName, siteName, supplier } = request;
  const suppliers = supplier ? [supplier] : listOrderSuppliers(order.lines);
  const notice = STATUS_NOTICES[order.status];
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Purchase order ${order.number}</title>
        ${ORDER_DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h2>${organizationName}</h2>
            <p class="detail">${siteName}</p>
          </div>
          <div class="number">
            <h1>Purchase order</h1>
            <h2>${order.number}</h2>
          </div>
        </header>
        ${notice ? html`<p class="notice">${notice}</p>` : null}
        <div class="fields">
          ${renderField('Order date', formatDate(order.createdAt))}
          ${renderField('Blanket PO', order.poNumber)} ${renderField('Buyer', order.createdByName)}
        </div>
        <div class="fields">
          ${renderField('Supplier', suppliers.map(({ name }) => name).join('\n'))}
          ${renderField('Ship to', order.shipToAddress)} ${renderField('Currency', order.currency)}
        </div>
        ${suppliers.map(each => renderSupplierLines(each, order))} ${renderSummary(request)}
      </body>
    </html>`;
  return { html: document.source, fileName: getFileName(request) };
}
