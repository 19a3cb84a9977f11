import { getTrackingUrl } from './trackingUrl';

it.each([
  ['FedEx Ground', 'www.fedex.com'],
  ['ups', 'www.ups.com'],
  ['USPS Priority Mail', 'tools.usps.com'],
  ['DHL Express', 'www.dhl.com'],
])('links %s to %s', (carrier, host) => {
  expect(getTrackingUrl({ carrier, trackingNumber: '1' })).toContain(`https://${host}/`);
});

it('removes spaces from the tracking number and escapes the rest', () => {
  expect(getTrackingUrl({ carrier: 'UPS', trackingNumber: '1Z 9&9' })).toMatch(/1Z9%269$/);
});

it('has no link for an unknown carrier', () => {
  expect(getTrackingUrl({ carrier: 'Pickups Inc', trackingNumber: '1' })).toBeNull();
});
