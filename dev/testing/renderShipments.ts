import type { Shipment } from '../../src/services/generated';
import { renderApp } from './renderApp';
import { createErrorResponse } from './TestServer';

/** Starts the app with a server that lists and serves `shipments`, which a test may replace. */
export async function renderShipments(...initialShipments: Shipment[]) {
  const shipmentsById = new Map(initialShipments.map(shipment => [shipment.id, shipment]));
  const app = await renderApp({
    arrange({ server }) {
      server.setHandler('listShipments', ({ query }) => ({
        items: [...shipmentsById.values()].filter(({ status }) =>
          query.getAll('status').includes(status),
        ),
        nextCursor: null,
      }));
      server.setHandler(
        'getShipment',
        ({ path }) =>
          shipmentsById.get(path.shipment_id) ?? createErrorResponse(404, 'shipment_not_found'),
      );
    },
  });

  function replaceShipment(shipment: Shipment): Shipment {
    shipmentsById.set(shipment.id, shipment);
    return shipment;
  }

  return { ...app, replaceShipment };
}
