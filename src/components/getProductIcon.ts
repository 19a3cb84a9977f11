import type { IconName } from './Icon';

// The first match wins, so accessories come before the equipment that their names mention.
const ICONS_BY_PATTERN: [RegExp, IconName][] = [
  [/\b(gloves?|glasses|goggles|vests?|helmets?|hard hat|ear ?plugs?|esd)\b/i, 'hard-hat'],
  [/\b(labels?|tags?|tape)\b/i, 'tag-outline'],
  [/\b(cleaners?|cleaning|wipes?|swabs?)\b/i, 'spray-bottle'],
  [/\b(screws?|nuts?|bolts?|washers?)\b/i, 'screw-machine-flat-top'],
  [/\b(power|pdu|psu|ups)\b/i, 'power-plug-outline'],
  [/\b(cables?|cords?|jumpers?|dac|aoc|trunk)\b/i, 'cable-data'],
  [/\b(transceivers?|optics?|q?sfp\w*)\b/i, 'expansion-card-variant'],
  [/\b(ssd|hdd|nvme|drives?|disks?)\b/i, 'harddisk'],
  [/\b(\w*dimm|memory)\b/i, 'memory'],
  [/\bfans?\b/i, 'fan'],
  [/\bbatter(y|ies)\b/i, 'battery-outline'],
  [/\b(switch|router|catalyst|nexus)\b/i, 'router-network'],
  [/\b(servers?|racks?|rails?|panels?|shelf)\b/i, 'server-outline'],
];

/** An icon for the kind of part that `productName` describes. The catalog has no pictures. */
export function getProductIcon(productName: string): IconName {
  const match = ICONS_BY_PATTERN.find(([pattern]) => pattern.test(productName));
  return match?.[1] ?? 'package-variant-closed';
}
