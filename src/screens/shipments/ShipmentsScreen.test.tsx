import { screen } from '@testing-library/react-native';
import { addDays, format } from 'date-fns';
import { createPagedHandler } from '../../../dev/testing/createPagedHandler';
import { renderShipments } from '../../../dev/testing/renderShipments';
import { shiftClockToNoon } from '../../../dev/testing/shiftClock';
import { createShipment, createShipmentLine } from '../../../dev/testing/shipmentFactories';
import type { Shipment } from '../../services/generated';

const getEta = (dayOffset: number) => format(addDays(Date.now(), dayOffset), 'yyyy-MM-dd');
const findRow = ({ number }: Shipment) =>
  screen.findByRole('button', { name: new RegExp(`^${number} `) });

async function openShipments(...shipments: Shipment[]) {
  const app = await renderShipments(...shipments);
  await app.openTab('Shipments');
  return app;
}

beforeEach(shiftClockToNoon);

it('groups shipments as overdue, today and later', async () => {
  await openShipments(...[3, 0, -2].map(offset => createShipment({ eta: getEta(offset) })));

  const headings = await screen.findAllByRole('heading', { name: /^(Overdue|Due today|Later)$/ });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Overdue',
    'Due today',
    'Later',
  ]);
});

it('says how late an overdue shipment is', async () => {
  const shipment = createShipment({ eta: getEta(-2) });
  await openShipments(shipment);

  expect(await findRow(shipment)).toHaveTextContent(/2 days late/);
});

it('explains an empty list', async () => {
  await openShipments();

  expect(await screen.findByText('Nothing on its way')).toBeOnTheScreen();
});

it('lists received shipments apart', async () => {
  const shipment = createShipment({ status: 'received' });
  const { user } = await openShipments(shipment);

  await user.press(await screen.findByRole('radio', { name: 'Received' }));

  expect(await findRow(shipment)).toBeOnTheScreen();
});

it('marks a received shipment that had damaged pieces', async () => {
  const lines = [createShipmentLine({ damagedQuantity: 2 })];
  const shipment = createShipment({ status: 'received', lines });
  const { user } = await openShipments(shipment);

  await user.press(await screen.findByRole('radio', { name: 'Received' }));

  expect(await findRow(shipment)).toHaveTextContent(/2 damaged/);
});

it('loads the next page of received shipments at the end of the list', async () => {
  const olderShipment = createShipment({ status: 'received', number: 'IAD1-00002-S1' });
  const { server, user } = await openShipments();
  await screen.findByText('Nothing on its way');
  const shipments = [createShipment({ status: 'received' }), olderShipment];
  server.setHandler('listShipments', createPagedHandler(shipments));

  await user.press(screen.getByRole('radio', { name: 'Received' }));

  expect(await findRow(olderShipment)).toBeOnTheScreen();
});

it('adds a shipment that the server announces', async () => {
  const { server, replaceShipment } = await openShipments();
  await screen.findByText('Nothing on its way');

  const shipment = replaceShipment(createShipment());
  server.emit({ type: 'shipment.changed', siteId: shipment.siteId, shipmentId: shipment.id });

  expect(await findRow(shipment)).toBeOnTheScreen();
});

it('searches the saved shipments after an offline restart', async () => {
  const match = createShipment({ number: 'IAD1-00002-S1', trackingNumber: '1Z999AA1' });
  const other = createShipment();
  const app = await openShipments(match, other);
  await findRow(other);
  app.device.setOnline(false);
  await app.restart();
  await app.openTab('Shipments');

  await app.user.paste(await screen.findByLabelText('Search shipments'), '1z 999');

  expect(await findRow(match)).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(other.number))).toBeNull();
});

it('opens the shipment whose label a wedge scanner reads', async () => {
  const shipment = createShipment({ trackingNumber: '779017972697' });
  const { device } = await openShipments(shipment);
  await findRow(shipment);

  device.wedge.emitScan('1001921334250001000300779017972697');

  expect(await screen.findByRole('heading', { name: shipment.number })).toBeOnTheScreen();
});
