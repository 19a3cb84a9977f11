import { getTrackingUrl } from './trackingUrl';

it.each([
  ['FedEx Ground', 'www.fedex.com'],
  ['Federal Express', 'www.fedex.com'],
  ['ups', 'www.ups.com'],
  ['United Parcel Service', 'www.ups.com'],
  ['USPS Priority Mail', 'tools.usps.com'],
  ['DHL Express', 'www.dhl.com'],
  ['OnTrac', 'www.ontrac.com'],
  ['Old Dominion Freight Line', 'www.odfl.com'],
  ['Purolator', 'www.purolator.com'],
])('links %s to %s', (carrier, host) => {
  expect(getTrackingUrl({ carrier, trackingNumber: '1' })).toContain(`https://${host}/`);
});

it("submits the search on DHL's page", () => {
  expect(getTrackingUrl({ carrier: 'DHL', trackingNumber: '1' })).toMatch(
    /\?submit=1&tracking-id=1$/,
  );
});

it('removes spaces from the tracking number and escapes the rest', () => {
  expect(getTrackingUrl({ carrier: 'UPS', trackingNumber: '1Z 9&9' })).toMatch(/1Z9%269$/);
});

it('has no link for an unknown carrier', () => {
  expect(getTrackingUrl({ carrier: 'Pickups Inc', trackingNumber: '1' })).toBeNull();
});
