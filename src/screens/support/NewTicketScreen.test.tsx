import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOrder } from '../../../dev/testing/factories';
import { renderApp, type TestApp } from '../../../dev/testing/renderApp';
import { serveTickets } from '../../../dev/testing/serveTickets';
import { createMediaKey, createPhoto } from '../../../dev/testing/supportFactories';
import { createErrorResponse } from '../../../dev/testing/TestServer';
import type { Photo } from '../../platform/images';

async function renderFilledForm(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  const served = serveTickets(app.server);
  await app.navigate('NewTicket');
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Crushed carton');
  fireEvent.changeText(screen.getByLabelText('Message'), 'One corner is crushed.');
  await screen.findByRole('button', { name: 'Discard draft' });
  return { ...app, ...served };
}

async function pressButton({ user }: TestApp, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function pickPhotos(app: TestApp, photos: Photo[]) {
  app.device.services.imagePicker.pickPhotos.mockResolvedValue({ status: 'picked', photos });
  await pressButton(app, 'Choose photos from the library');
}

async function attachPhotos(app: TestApp, photos: Photo[]) {
  await pickPhotos(app, photos);
  await screen.findByText(`${photos.length} of 5`);
}

const findThread = () => screen.findByLabelText('Reply');

it('asks for a subject', async () => {
  const app = await renderApp();
  await app.navigate('NewTicket');

  await pressButton(app, 'Send ticket');

  expect(await screen.findByText('Enter a subject.')).toBeOnTheScreen();
});

it('sends the chosen category and order', async () => {
  const order = createOrder();
  const app = await renderFilledForm({ orders: [order] });
  await app.user.press(screen.getByRole('radio', { name: 'Quote' }));
  await pressButton(app, /^Related order/);
  await app.user.press(await screen.findByText(order.number));

  await pressButton(app, 'Send ticket');

  await findThread();
  expect(app.server.getRequests('createTicket')[0]?.body).toMatchObject({
    category: 'quote',
    subject: 'Crushed carton',
    orderId: order.id,
  });
});

it("attaches a report's photos without uploading them", async () => {
  const imageKeys = [createMediaKey()];
  const app = await renderApp();
  const { ticket } = serveTickets(app.server);
  await app.navigate('NewTicket', { prefill: { subject: 'Damaged optics', imageKeys } });

  await pressButton(app, 'Send ticket');

  await findThread();
  expect(ticket.messages[0]?.imageKeys).toEqual(imageKeys);
});

it('explains why a sixth photo was not added', async () => {
  const app = await renderFilledForm();

  await pickPhotos(
    app,
    Array.from({ length: 6 }, () => createPhoto()),
  );

  expect(await screen.findByText('You can attach up to 5 photos.')).toBeOnTheScreen();
});

it('points to Settings when camera access is denied', async () => {
  const app = await renderFilledForm();
  app.device.services.imagePicker.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressButton(app, 'Take a photo with the camera');

  expect(await screen.findByText(/Allow camera access in Settings/)).toBeOnTheScreen();
});

it("shows an upload's progress", async () => {
  const app = await renderFilledForm();
  await attachPhotos(app, [createPhoto()]);
  let failUpload: (error: Error) => void = () => {};
  app.device.services.fileTransfer.upload.mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => (failUpload = reject));
  });

  await pressButton(app, 'Send ticket');

  await waitFor(() =>
    expect(screen.getByLabelText('Uploading photo 1')).toHaveAccessibilityValue({ now: 40 }),
  );
  // A pending upload has a running timeout, which would keep Jest's worker from exiting.
  failUpload(new Error('The test has ended'));
});

it('uploads only the photo that failed on a retry', async () => {
  const app = await renderFilledForm();
  await attachPhotos(app, [createPhoto(), createPhoto()]);
  const responses = [
    { key: createMediaKey() },
    createErrorResponse(503, 'media_storage_unavailable'),
  ];
  app.server.setHandler('uploadMedia', () => responses.shift() ?? { key: createMediaKey() });
  await pressButton(app, 'Send ticket');

  await pressButton(app, 'Retry');

  await findThread();
  expect(app.server.getRequests('uploadMedia')).toHaveLength(3);
});

it('uploads a photo again when the server has deleted its key', async () => {
  const app = await renderFilledForm();
  await attachPhotos(app, [createPhoto()]);
  const [expiredKey, freshKey] = [createMediaKey(), createMediaKey()];
  const keys = [expiredKey];
  app.server.setHandler('uploadMedia', () => ({ key: keys.shift() ?? freshKey }));
  app.server.setHandler('createTicket', ({ body }) =>
    body.imageKeys?.includes(expiredKey)
      ? createErrorResponse(409, 'media_not_found', { keys: [expiredKey] })
      : app.storeMessage(body),
  );

  await pressButton(app, 'Send ticket');

  await findThread();
  expect(app.ticket.messages[0]?.imageKeys).toEqual([freshKey]);
});

it("keeps a photo's file while the ticket is not accepted", async () => {
  const app = await renderFilledForm();
  await attachPhotos(app, [createPhoto()]);
  app.server.setError('createTicket', 500, 'internal_error');

  await pressButton(app, 'Send ticket');

  await screen.findByText('Not sent');
  expect(app.device.services.imagePicker.deletePhoto).not.toHaveBeenCalled();
});

it("deletes a photo's file once the ticket is accepted", async () => {
  const app = await renderFilledForm();
  const photo = createPhoto();
  await attachPhotos(app, [photo]);

  await pressButton(app, 'Send ticket');

  await findThread();
  expect(app.device.services.imagePicker.deletePhoto).toHaveBeenCalledWith(photo);
});

describe('after a lost response', () => {
  async function renderUnconfirmedTicket() {
    const app = await renderFilledForm();
    app.server.setHandler('createTicket', ({ body }) => {
      app.storeMessage(body);
      return createErrorResponse(503, 'database_unavailable');
    });
    await pressButton(app, 'Send ticket');
    await screen.findByText('Not sent');
    serveTickets(app.server, app.ticket);
    return app;
  }

  it('stores the message once, also across a restart', async () => {
    const app = await renderUnconfirmedTicket();
    await app.restart();
    await app.navigate('NewTicket');

    await pressButton(app, 'Send ticket');

    await findThread();
    expect(app.ticket.messages).toHaveLength(1);
  });

  it('sends text that was edited meanwhile as a reply', async () => {
    const app = await renderUnconfirmedTicket();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Two corners are crushed.');

    await pressButton(app, 'Retry');

    await findThread();
    expect(app.server.getRequests('replyToTicket')[0]?.body.body).toBe('Two corners are crushed.');
  });
});

it('starts empty after a ticket was sent', async () => {
  const app = await renderFilledForm();
  await pressButton(app, 'Send ticket');
  await findThread();

  await app.navigate('NewTicket');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('');
});

it('starts empty after the draft was discarded', async () => {
  const app = await renderFilledForm();
  await pressButton(app, 'Discard draft');
  await pressButton(app, 'Discard');
  await waitFor(() => expect(screen.queryByLabelText('Subject')).toBeNull());

  await app.navigate('NewTicket');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('');
});

it('cannot be sent offline', async () => {
  const app = await renderFilledForm();

  app.device.setOnline(false);

  await screen.findByText('Available when online');
  expect(screen.getByRole('button', { name: 'Send ticket' })).toBeDisabled();
});
