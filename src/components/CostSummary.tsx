import { formatMoney, type OrderCosts } from '../domain/money';
import { Card } from './Card';
import { KeyValueList } from './KeyValueList';

export function CostSummary({ costs, currency }: { costs: OrderCosts; currency: string }) {
  return (
    <Card aria-label="Cost summary">
      <KeyValueList
        rows={[
          { label: 'Subtotal', value: formatMoney(costs.subtotal, currency) },
          { label: 'Tax', value: formatMoney(costs.tax, currency) },
          { label: 'Freight', value: formatMoney(costs.freight, currency) },
          { label: 'Total', value: formatMoney(costs.total, currency), isEmphasized: true },
        ]}
      />
    </Card>
  );
}
