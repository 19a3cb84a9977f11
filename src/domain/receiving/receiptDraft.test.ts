import { createShipmentLine } from '../../../dev/testing/shipmentFactories';
import { changeLineCount, getLineCount, mergeDrafts, rebaseDraft } from './receiptDraft';

const MONDAY = '2026-03-02T09:30:00Z';
const TUESDAY = '2026-03-03T08:00:00Z';
const line = createShipmentLine({ receivedQty: 5 });
const draft = changeLineCount(undefined, line, { quantity: 3 }, MONDAY);

it('starts a count at 0', () => {
  expect(getLineCount(undefined, line).quantity).toBe(0);
});

it('keeps the base that the worker saw when counting began', () => {
  const changedLine = { ...line, receivedQty: 9 };

  const nextDraft = changeLineCount(draft, changedLine, { quantity: 4 }, MONDAY);

  expect(getLineCount(nextDraft, changedLine).baseReceivedQty).toBe(5);
});

it('removes a line whose count returns to nothing', () => {
  expect(changeLineCount(draft, line, { quantity: 0 }, MONDAY).counts).toEqual({});
});

it('stops closing a line short once it is complete', () => {
  const shortDraft = changeLineCount(draft, line, { isClosedShort: true }, MONDAY);

  const completeDraft = changeLineCount(shortDraft, line, { quantity: 15 }, MONDAY);

  expect(getLineCount(completeDraft, line).isClosedShort).toBe(false);
});

it('dates the receipt by its last counted piece', () => {
  expect(changeLineCount(draft, line, { quantity: 4 }, TUESDAY).countedAt).toBe(TUESDAY);
});

it('keeps the date when only a note is added', () => {
  expect(changeLineCount(draft, line, { note: 'Torn box' }, TUESDAY).countedAt).toBe(MONDAY);
});

it('rebases a count on the current totals', () => {
  const rebasedDraft = rebaseDraft(draft, [{ ...line, receivedQty: 9, damagedQuantity: 1 }]);

  expect(getLineCount(rebasedDraft, line)).toMatchObject({
    quantity: 3,
    baseReceivedQty: 9,
    baseDamagedQuantity: 1,
  });
});

it('adds the counts of a later draft', () => {
  const laterDraft = changeLineCount(undefined, line, { quantity: 2, note: 'Torn box' }, TUESDAY);

  const count = getLineCount(mergeDrafts(draft, laterDraft), line);

  expect(count).toMatchObject({ quantity: 5, note: 'Torn box' });
});
