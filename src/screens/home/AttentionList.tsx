import { Fragment } from 'react';
import { Card, Divider, ListRow, SectionTitle } from '../../components';
import { useAttentionItems } from './useAttentionItems';

export function AttentionList() {
  const items = useAttentionItems();
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Needs attention" />
      <Card hasPadding={false}>
        {items.map(({ icon, tone, title, subtitle, onPress }, index) => (
          <Fragment key={icon}>
            {index > 0 && <Divider />}
            <ListRow
              variant="plain"
              hasChevron
              icon={icon}
              tone={tone}
              title={title}
              subtitle={subtitle}
              onPress={onPress}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
