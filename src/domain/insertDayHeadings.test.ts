import { insertDayHeadings } from './insertDayHeadings';

it('starts a group at each local midnight', () => {
  const items = [
    { id: 'morning', time: new Date(2026, 2, 2, 0, 5) },
    { id: 'night', time: new Date(2026, 2, 2, 23, 55) },
    { id: 'nextMorning', time: new Date(2026, 2, 3, 0, 5) },
  ];

  const entries = insertDayHeadings(items, item => item.time.toISOString());

  expect(entries.map(entry => entry.kind)).toEqual(['day', 'item', 'item', 'day', 'item']);
});
