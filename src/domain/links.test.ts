import { formatLink, parseLink } from './links';

const siteId = '0b9c6f0e-3a51-4c0d-9a55-1f2d3c4b5a69';
const targetId = 'f47ac10b-58cc-4372-a567-0e02b2c3d479';

describe('parseLink', () => {
  it.each(['order', 'shipment', 'invoice', 'ticket'] as const)('reads a link to one %s', type => {
    const target = { siteId, targetType: type, targetId };

    expect(parseLink(formatLink(target))).toEqual(target);
  });

  it("gives a cart its site's identifier", () => {
    const target = parseLink(`stowline://sites/${siteId}/cart`);

    expect(target).toEqual({ siteId, targetType: 'cart', targetId: siteId });
  });

  it('ignores case, a trailing slash and a query', () => {
    const url = `stowline://sites/${siteId}/orders/${targetId.toUpperCase()}/?from=mail`;

    expect(parseLink(url)?.targetId).toBe(targetId);
  });

  it.each([
    'stowline://sign-on?code=1',
    `https://example.com/sites/${siteId}/cart`,
    `stowline://sites/${siteId}/orders`,
    `stowline://sites/${siteId}/orders/../../sites`,
    `stowline://sites/${siteId}/users/${targetId}`,
    `stowline://sites/${siteId}/invoices/${targetId}/pdf`,
  ])('returns null for %s', url => {
    expect(parseLink(url)).toBeNull();
  });
});
