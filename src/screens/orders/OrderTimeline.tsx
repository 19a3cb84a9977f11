import { View } from 'react-native';
import { Card, Icon, SectionTitle, Text } from '../../components';
import { formatDateTime } from '../../domain/formatDate';
import { ORDER_STATUSES } from '../../domain/orderStatus';
import { listTimelineSteps, type TimelineStep } from '../../domain/orderTimeline';
import type { OrderView } from '../../features/orders/orderViews';
import { TINT_CLASSES } from '../../theme/toneClasses';

function Step({ step, nextStep }: { step: TimelineStep; nextStep: TimelineStep | undefined }) {
  const { label, icon, tone } = ORDER_STATUSES[step.status];
  const { event } = step;
  const markerClass = event ? TINT_CLASSES[tone] : 'border border-dashed border-input-border';
  const connectorClass = nextStep?.event ? 'bg-primary' : 'bg-neutral-tint';
  return (
    <View accessible aria-label={event ? undefined : `Not yet ${label}`} className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-8 w-8 items-center justify-center rounded-full ${markerClass}`}>
          <Icon name={icon} size={18} color={event ? tone : 'secondaryText'} />
        </View>
        {nextStep && <View className={`my-0.5 min-h-2 w-0.5 flex-1 ${connectorClass}`} />}
      </View>
      <View className={`flex-1 pt-1.5 ${nextStep ? 'pb-3' : ''}`}>
        <Text variant={event ? 'strong' : 'body'} color={event ? 'text' : 'secondaryText'}>
          {label}
        </Text>
        {event && (
          <Text variant="caption">
            {formatDateTime(event.createdAt)} · {event.createdByName}
          </Text>
        )}
        {event?.reason ? <Text className="pt-1">{event.reason}</Text> : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: OrderView }) {
  const steps = listTimelineSteps(order);
  return (
    <>
      <SectionTitle title="Progress" />
      <Card aria-label="Progress">
        {steps.map((step, index) => (
          <Step key={index} step={step} nextStep={steps[index + 1]} />
        ))}
      </Card>
    </>
  );
}
