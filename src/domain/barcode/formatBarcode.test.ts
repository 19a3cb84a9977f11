import { formatBarcode } from './formatBarcode';
import { parseBarcode } from './parseBarcode';

describe('formatBarcode', () => {
  it("shows a supplier label's part number", () => {
    expect(formatBarcode(parseBarcode('[)>\u001e06\u001d1PSFP-10G\u001dQ4'))).toBe('SFP-10G');
  });

  it('shows a separator as a space', () => {
    expect(formatBarcode(parseBarcode('42078745\u001d9400111206'))).toBe('42078745 9400111206');
  });
});
