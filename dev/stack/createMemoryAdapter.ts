import type { Adapter, AdapterPayload } from 'oidc-provider';

/** Stores one kind of the sign-on provider's records. The provider itself checks their expiry. */
export function createMemoryAdapter(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  const findPayload = (isMatch: (payload: AdapterPayload) => boolean) =>
    [...payloads.values()].find(isMatch);
  return {
    async upsert(id, payload) {
      payloads.set(id, payload);
    },
    find: async id => payloads.get(id),
    findByUid: async uid => findPayload(payload => payload.uid === uid),
    findByUserCode: async userCode => findPayload(payload => payload.userCode === userCode),
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) });
    },
    async destroy(id) {
      payloads.delete(id);
    },
    async revokeByGrantId(grantId) {
      payloads.forEach((payload, id) => payload.grantId === grantId && payloads.delete(id));
    },
  };
}
