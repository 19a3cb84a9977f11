import { screen } from '@testing-library/react-native';
import { TIMESTAMP } from '../../../dev/testing/factories';
import { renderShipments } from '../../../dev/testing/renderShipments';
import {
  createReceipt,
  createShipment,
  createShipmentLine,
} from '../../../dev/testing/shipmentFactories';

const line = createShipmentLine({ expectedQty: 80, receivedQty: 60, damagedQuantity: 20 });
const receipt = createReceipt(line);
const shipment = createShipment({
  status: 'partially_received',
  arrivedAt: TIMESTAMP,
  lines: [line],
  receipts: [receipt],
});

const findButton = (name: string) => screen.findByRole('button', { name });

async function openDetail(shipmentId = shipment.id) {
  const app = await renderShipments(shipment);
  await app.navigate('ShipmentDetail', { shipmentId });
  return app;
}

it('shows the quantities of a receipt', async () => {
  await openDetail();

  expect(await screen.findByLabelText(/^Receipt by Maya Okafor/)).toHaveTextContent(
    /\+60.*20 damaged/,
  );
});

it("names a line's storage unit without a quantity to put away", async () => {
  const partialLine = createShipmentLine({ expectedQty: 20, receivedQty: 12 });
  const partialShipment = createShipment({ lines: [partialLine] });
  const app = await renderShipments(partialShipment);

  await app.navigate('ShipmentDetail', { shipmentId: partialShipment.id });

  expect(await screen.findByText(/^B-014 · /)).toBeOnTheScreen();
});

it('starts a ticket about a shipment that has not arrived', async () => {
  const lateShipment = createShipment();
  const app = await renderShipments(lateShipment);
  await app.navigate('ShipmentDetail', { shipmentId: lateShipment.id });

  await app.user.press(await screen.findByText('Report a problem'));

  expect(await screen.findByDisplayValue('Problem with shipment IAD1-00001-S1')).toBeOnTheScreen();
});

it('copies the tracking number', async () => {
  const { user, device } = await openDetail();

  await user.press(await findButton('Copy tracking number'));

  expect(device.services.clipboard.copyText).toHaveBeenCalledWith(shipment.trackingNumber);
});

it('undoes a receipt after a confirmation', async () => {
  const { user, server, replaceShipment } = await openDetail();
  const reversedReceipt = { ...receipt, reversedAt: TIMESTAMP, reversedByName: 'Maya Okafor' };
  server.setHandler('reverseReceipt', () =>
    replaceShipment({ ...shipment, receipts: [reversedReceipt] }),
  );

  await user.press(await findButton('Undo this receipt'));
  await user.press(await findButton('Undo receipt'));

  expect(await screen.findByText(/^Undone by Maya Okafor/)).toBeOnTheScreen();
});

it('says that undoing a receipt needs a connection', async () => {
  const { user, device } = await openDetail();
  await user.press(await findButton('Undo this receipt'));
  device.setOnline(false);

  await user.press(await findButton('Undo receipt'));

  expect(await screen.findByText('Available when online')).toBeOnTheScreen();
});

it('starts a ticket from a receipt with damage', async () => {
  const { user } = await openDetail();

  await user.press(await findButton('Report a problem'));

  expect(
    await screen.findByDisplayValue(`Damaged parts in shipment ${shipment.number}`),
  ).toBeOnTheScreen();
});

it('explains a shipment that is not found', async () => {
  await openDetail(createShipment().id);

  expect(await screen.findByText('This shipment is no longer available')).toBeOnTheScreen();
});
