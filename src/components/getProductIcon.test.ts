import { getProductIcon } from './getProductIcon';

it.each([
  ['3.84 TB NVMe SSD', 'harddisk'],
  ['100G QSFP28 SR4 transceiver', 'expansion-card-variant'],
  ['100G QSFP28 DAC cable, 2 m', 'cable-data'],
  ['Raised-floor tile lifter', 'package-variant-closed'],
])('gives "%s" the icon %s', (productName, expected) => {
  expect(getProductIcon(productName)).toBe(expected);
});
