import { createFrameFilter, RESCAN_INTERVAL_MS } from './createFrameFilter';

function filterFrames(frameCount: number, frameIntervalMs: number): string[] {
  const filterFrame = createFrameFilter();
  return Array.from({ length: frameCount }, (_, index) =>
    filterFrame(['BIN-1'], index * frameIntervalMs),
  ).flat();
}

describe('createFrameFilter', () => {
  it('counts a code in 30 consecutive frames once', () => {
    expect(filterFrames(30, 33)).toEqual(['BIN-1']);
  });

  it('counts a code once when it stays in view longer than the rescan interval', () => {
    expect(filterFrames(5, RESCAN_INTERVAL_MS - 1)).toEqual(['BIN-1']);
  });

  it('counts a code again after it was out of view for the rescan interval', () => {
    expect(filterFrames(2, RESCAN_INTERVAL_MS)).toEqual(['BIN-1', 'BIN-1']);
  });

  it('counts a second code at once while the first is in view', () => {
    const filterFrame = createFrameFilter();
    filterFrame(['BIN-1'], 0);

    expect(filterFrame(['BIN-1', 'BIN-2'], 33)).toEqual(['BIN-2']);
  });

  it('counts each of two codes once when the decoder alternates between them', () => {
    const filterFrame = createFrameFilter();

    const counted = ['A', 'B', 'A', 'B'].flatMap((value, index) =>
      filterFrame([value], index * 33),
    );

    expect(counted).toEqual(['A', 'B']);
  });

  it('counts a code that appears twice in one frame once', () => {
    expect(createFrameFilter()(['BIN-1', 'BIN-1'], 0)).toEqual(['BIN-1']);
  });
});
