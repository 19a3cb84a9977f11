import { createOrder } from '../../dev/testing/factories';
import { listTimelineSteps } from './orderTimeline';

it('lists the remaining steps of an open order without events', () => {
  const steps = listTimelineSteps(createOrder({ status: 'approved' }));

  const futureStatuses = steps.filter(step => step.event === null).map(step => step.status);
  expect(futureStatuses).toEqual(['shipped', 'delivered']);
});

it('ends with the cancellation of a cancelled order', () => {
  const steps = listTimelineSteps(createOrder({ status: 'cancelled' }));

  expect(steps.map(step => step.status)).toEqual(['cancelled']);
});

it('dates the first step of a queued order by its creation', () => {
  const order = { ...createOrder(), status: 'queued' as const, events: [] };

  const [firstStep] = listTimelineSteps(order);

  expect(firstStep).toMatchObject({ status: 'queued', event: { createdAt: order.createdAt } });
});
