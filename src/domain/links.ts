import type { Notification } from '../services/generated';
import { zTargetType } from '../services/generated/zod.gen';

/** What a notification or a link opens. A cart's `targetId` is its site's identifier. */
export type LinkTarget = Pick<Notification, 'siteId' | 'targetType' | 'targetId'>;

const LINK_PREFIX = 'stowline://sites/';
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const LINK_PATTERN = new RegExp(
  `^${LINK_PREFIX}(${UUID_PATTERN})/(?:cart|(order|shipment|invoice|ticket)s/(${UUID_PATTERN}))/?(?:[?#]|$)`,
);

export function formatLink({ siteId, targetType, targetId }: LinkTarget): string {
  const path = targetType === 'cart' ? 'cart' : `${targetType}s/${targetId}`;
  return `${LINK_PREFIX}${siteId}/${path}`;
}

/** False for the app's other links, such as the return from sign-on. */
export function isSiteLink(url: string): boolean {
  return url.toLowerCase().startsWith(LINK_PREFIX);
}

export function parseLink(url: string): LinkTarget | null {
  const [, siteId, targetType = 'cart', targetId] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  if (siteId === undefined) {
    return null;
  }
  return { siteId, targetType: zTargetType.parse(targetType), targetId: targetId ?? siteId };
}
