import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Card, Divider, Icon, ListRow, Text } from '../../components';
import { getProductName } from '../../domain/catalogNames';
import { formatOrderProblem, listDistinctProblems } from '../../domain/orderProblems';
import type { OrderView } from '../../features/orders/orderViews';
import type { OrderProblem } from '../../services/generated';
import { getFailureTitle } from './orderTexts';

function ProblemRow({ problem, order }: { problem: OrderProblem; order: OrderView }) {
  const navigation = useNavigation();
  const { orderId, productId } = problem;
  const line = order.lines.find(other => other.productId === productId);
  return (
    <ListRow
      variant="plain"
      title={getProductName(line)}
      hasChevron={orderId !== null}
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    >
      <Text color="secondaryText">{formatOrderProblem(problem, order.currency)}</Text>
    </ListRow>
  );
}

export function OrderFailureCard({ order }: { order: OrderView }) {
  const problems = listDistinctProblems(order.failure?.problems ?? []);
  return (
    <Card hasPadding={false}>
      <View className="flex-row gap-3 bg-danger-tint p-4">
        <Icon isInline name="alert-circle-outline" color="danger" />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" color="danger">
            {getFailureTitle(order)}
          </Text>
          <Text variant="caption" color="text">
            This order wasn't placed.
          </Text>
        </View>
      </View>
      {problems.map((problem, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ProblemRow problem={problem} order={order} />
        </Fragment>
      ))}
    </Card>
  );
}
