import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createPagedHandler } from '../../../dev/testing/createPagedHandler';
import { renderApp } from '../../../dev/testing/renderApp';
import { createInvoice, createOverbilledLine } from '../../../dev/testing/supportFactories';

async function renderList(invoice = createInvoice()) {
  const app = await renderApp();
  app.server.setResponse('listInvoices', { items: [invoice], nextCursor: null });
  app.server.setResponse('getInvoice', invoice);
  await app.navigate('Invoices');
  await screen.findByText(invoice.number);
  return app;
}

async function renderDetail(invoice = createInvoice()) {
  const app = await renderList(invoice);
  await app.user.press(screen.getByText(invoice.number));
  await screen.findByRole('button', { name: 'Download PDF' });
  return app;
}

function createFlaggedInvoice() {
  return createInvoice({ lines: [createOverbilledLine()], flaggedLineCount: 1 });
}

it('marks an open invoice past its due date as overdue', async () => {
  await renderList(createInvoice({ dueDate: '2020-01-31' }));

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

it('asks the server for the chosen status', async () => {
  const { server, user } = await renderList();

  await user.press(screen.getByRole('radio', { name: 'Paid' }));

  await waitFor(() =>
    expect(server.getRequests('listInvoices').at(-1)?.query.get('status')).toBe('paid'),
  );
});

it('loads the next page at the end of the list', async () => {
  const app = await renderApp();
  const olderInvoice = createInvoice({ id: randomUUID(), number: 'GX-0001' });
  app.server.setHandler('listInvoices', createPagedHandler([createInvoice(), olderInvoice]));

  await app.navigate('Invoices');

  expect(await screen.findByText('GX-0001')).toBeOnTheScreen();
});

it('is available only when online', async () => {
  const app = await renderApp();
  app.device.setOnline(false);

  await app.navigate('Invoices');

  expect(await screen.findByText('Available when online')).toBeOnTheScreen();
});

it('flags 5 on a line with 20 received and 25 billed', async () => {
  await renderDetail(createFlaggedInvoice());

  expect(screen.getByText('5 more billed than received')).toBeOnTheScreen();
});

it('lists additional charges', async () => {
  const charge = { id: randomUUID(), label: 'Liftgate', amount: '45.00' };

  await renderDetail(createInvoice({ charges: [charge] }));

  expect(screen.getByText('Liftgate')).toBeOnTheScreen();
});

it('fills a new ticket with the flagged lines', async () => {
  const { user } = await renderDetail(createFlaggedInvoice());

  await user.press(screen.getByRole('button', { name: 'Report a problem' }));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(/received 20, billed 25/);
});

it('shares the downloaded PDF', async () => {
  const { server, device, user } = await renderDetail();
  server.setHandler('getInvoicePdf', () => new Response('%PDF-1.7'));

  await user.press(screen.getByRole('button', { name: 'Download PDF' }));

  await waitFor(() =>
    expect(device.services.shareSheet.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Invoice-GX-4471.pdf' }),
    ),
  );
});

it('explains a failed download', async () => {
  const { server, user } = await renderDetail();
  server.setError('getInvoicePdf', 404, 'file_not_found');

  await user.press(screen.getByRole('button', { name: 'Download PDF' }));

  expect(await screen.findByText(/This file is missing from the server/)).toBeOnTheScreen();
});
