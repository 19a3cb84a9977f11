import { createCoalescer } from './createCoalescer';

describe('createCoalescer', () => {
  it('runs once more for all the calls that arrive during a run', async () => {
    const runCoalesced = createCoalescer();
    const task = jest.fn(async () => {});

    await Promise.all([1, 2, 3, 4].map(() => runCoalesced('key', task)));

    expect(task).toHaveBeenCalledTimes(2);
  });

  it("does not pass a run's failure to the callers of the next", async () => {
    const runCoalesced = createCoalescer();
    const task = jest.fn(async () => {}).mockRejectedValueOnce(new Error('offline'));

    const results = await Promise.allSettled([1, 2].map(() => runCoalesced('key', task)));

    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
