import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TIMESTAMP } from '../../../dev/testing/factories';
import { renderShipments } from '../../../dev/testing/renderShipments';
import {
  createReceipt,
  createShipment,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';

const line = createShipmentLine({ partNumber: 'SFP-10G-SR', expectedQty: 20 });
const shipment = createShipment({ lines: [line] });

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const getQuantityField = () => screen.getByLabelText('Quantity of SFP-10G-SR');
const waitForQuantity = (quantity: number) =>
  waitFor(() => expect(getQuantityField()).toHaveDisplayValue(String(quantity)));

async function openReceive() {
  const app = await renderShipments(shipment);
  await app.navigate('ShipmentDetail', { shipmentId: shipment.id });
  await app.user.press(await findButton('Receive'));
  await waitForQuantity(0);

  async function pressButton(name: string | RegExp) {
    await app.user.press(await findButton(name));
  }

  async function enterQuantity(quantity: number) {
    await app.user.paste(getQuantityField(), String(quantity));
    await waitForQuantity(quantity);
  }

  async function waitForRequests(requestCount: number) {
    const getBodies = () => app.server.getRequests('receiveShipment').map(({ body }) => body);
    await waitFor(() => expect(getBodies().length).toBeGreaterThanOrEqual(requestCount));
    return getBodies();
  }

  return { ...app, pressButton, enterQuantity, waitForRequests };
}

describe('counting', () => {
  it('disables Submit until something is counted', async () => {
    await openReceive();

    expect(await findButton('Submit receipt')).toBeDisabled();
  });

  it('counts a code in 30 consecutive frames once', async () => {
    const { device } = await openReceive();
    await waitFor(() => expect(device.camera.isActive()).toBe(true));

    for (let frameCount = 0; frameCount < 30; frameCount += 1) {
      device.camera.emitFrame('SFP-10G-SR');
    }
    // Scans are handled in order, so this result follows those of all frames.
    device.wedge.emitScan('UNKNOWN');
    await screen.findByText('Not in this shipment');

    expect(getQuantityField()).toHaveDisplayValue('1');
  });

  it('adds the remainder of a line in one tap', async () => {
    const { enterQuantity, pressButton } = await openReceive();
    await enterQuantity(12);

    await pressButton('+8, the rest of SFP-10G-SR');

    await waitForQuantity(20);
  });

  it('undoes Receive all', async () => {
    const { enterQuantity, pressButton } = await openReceive();
    await enterQuantity(5);
    await pressButton('Receive all');
    await waitForQuantity(20);

    await pressButton('Undo');

    await waitForQuantity(5);
  });

  it('offers to take damaged pieces off a full count', async () => {
    const { pressButton } = await openReceive();
    await pressButton('Receive all');
    await pressButton(/^Damage, note and photos/);
    await pressButton('Increase Damaged quantity');

    await pressButton('Set good to 19');

    await waitFor(() => expect(screen.getByLabelText('Good quantity')).toHaveDisplayValue('19'));
  });

  it('keeps the draft across a restart', async () => {
    const app = await openReceive();
    await app.enterQuantity(12);

    await app.restart();
    await app.navigate('Receive', { shipmentId: shipment.id });

    await waitForQuantity(12);
  });

  it('disables Submit above 110% without a note', async () => {
    const { enterQuantity } = await openReceive();

    await enterQuantity(23);

    expect(await findButton('Submit receipt')).toBeDisabled();
  });
});

it("keeps a line's sheet from covering the photo picker on iOS", async () => {
  const { device, pressButton } = await openReceive();
  device.services.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressButton(/^Damage, note and photos/);

  await pressButton('Take a photo with the camera');

  // Android starts the picker as an activity, which covers the sheet.
  const sheetCount = Platform.OS === 'ios' ? 0 : 1;
  expect(screen.queryAllByRole('button', { name: 'Done' })).toHaveLength(sheetCount);
});

describe('submitting', () => {
  it('sends an excess with its note', async () => {
    const { user, enterQuantity, pressButton, waitForRequests } = await openReceive();
    await enterQuantity(23);

    await pressButton('Add a note');
    await user.paste(await screen.findByLabelText('Note'), 'Extra carton');
    await pressButton('Done');
    await pressButton('Submit receipt');

    const [body] = await waitForRequests(1);
    expect(body?.lines).toMatchObject([{ quantity: 23, note: 'Extra carton' }]);
  });

  it('sends damaged pieces and a line closed short', async () => {
    const { user, enterQuantity, pressButton, waitForRequests } = await openReceive();
    await enterQuantity(15);

    await pressButton(/^Damage, note and photos/);
    await pressButton('Increase Damaged quantity');
    await user.press(screen.getByRole('checkbox', { name: /^Close short/ }));
    await pressButton('Done');
    await pressButton('Submit receipt');

    const [body] = await waitForRequests(1);
    expect(body?.lines).toMatchObject([{ quantity: 15, damagedQuantity: 1, isClosedShort: true }]);
  });

  it('bases a second offline receipt on the first', async () => {
    const app = await openReceive();
    app.server.setResponse('receiveShipment', shipment);
    app.device.setOnline(false);
    await app.enterQuantity(12);
    await app.pressButton('Submit receipt');
    await app.pressButton('Receive');
    await app.enterQuantity(8);
    await app.pressButton('Submit receipt');

    app.device.setOnline(true);

    const bodies = await app.waitForRequests(2);
    expect(bodies.map(body => body.lines[0]?.baseReceivedQty)).toEqual([0, 12]);
  });

  it('offers no report while a receipt is unsent', async () => {
    const app = await openReceive();
    app.device.setOnline(false);
    await app.enterQuantity(12);

    await app.pressButton('Submit receipt');

    await findButton('Edit count');
    expect(screen.queryByText('Report a problem')).toBeNull();
  });

  it('returns an unsent receipt to the draft', async () => {
    const app = await openReceive();
    app.device.setOnline(false);
    await app.enterQuantity(12);
    await app.pressButton('Submit receipt');

    await app.pressButton('Edit count');

    await waitForQuantity(12);
  });
});

describe('a questioned receipt', () => {
  const receivedLine = { ...line, receivedQty: 12 };
  const changedShipment = {
    ...shipment,
    status: 'partially_received' as const,
    arrivedAt: TIMESTAMP,
    lines: [receivedLine],
    receipts: [createReceipt(receivedLine)],
  };

  async function submitOverlappingReceipt(quantity: number) {
    const app = await openReceive();
    app.server.setError('receiveShipment', 409, 'receipt_changed', {
      shipmentLineIds: [line.id],
      shipment: app.replaceShipment(changedShipment),
    });
    await app.enterQuantity(quantity);
    await app.pressButton('Submit receipt');
    await screen.findByLabelText('Receipt to review');
    return app;
  }

  it('waits for review across a restart', async () => {
    const app = await submitOverlappingReceipt(8);

    await app.restart();
    await app.navigate('ShipmentDetail', { shipmentId: shipment.id });

    expect(await screen.findByLabelText('Receipt to review')).toHaveTextContent(
      /Recorded12Yours\+8/,
    );
  });

  it('is sent again with the same identifier and the new base', async () => {
    const app = await submitOverlappingReceipt(8);

    await app.pressButton('Add my count');

    const [first, second] = await app.waitForRequests(2);
    expect(second).toMatchObject({
      clientRequestId: first?.clientRequestId,
      lines: [{ quantity: 8, baseReceivedQty: 12 }],
    });
  });

  it('cannot be added without a note when the total would exceed 110%', async () => {
    await submitOverlappingReceipt(20);

    expect(screen.queryByRole('button', { name: 'Add my count' })).toBeNull();
  });

  it('is discarded after a confirmation', async () => {
    const app = await submitOverlappingReceipt(8);

    await app.pressButton('Discard');
    await app.pressButton('Discard count');

    await waitFor(() => expect(screen.queryByLabelText('Receipt to review')).toBeNull());
  });
});
