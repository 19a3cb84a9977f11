import { createEmptyRecords } from './records';
import { getSavedQueryKey, MAXIMUM_SAVED_QUERY_COUNT, putSavedQuery } from './savedQueries';

const ENDPOINT = { name: 'getOrder' };

afterEach(() => jest.useRealTimers());

it('putSavedQuery evicts the least recently saved query beyond the limit', () => {
  jest.useFakeTimers();
  const records = createEmptyRecords();
  const args = [...Array(MAXIMUM_SAVED_QUERY_COUNT).keys(), 0, 'new'];

  for (const arg of args) {
    jest.advanceTimersByTime(1);
    putSavedQuery(records, ENDPOINT, arg, 'data');
  }

  expect(args.filter(arg => !records.savedQueries[getSavedQueryKey(ENDPOINT, arg)])).toEqual([1]);
});
