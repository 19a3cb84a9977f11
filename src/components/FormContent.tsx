import type { PropsWithChildren } from 'react';
import { useContentStyle } from '../hooks/useContentStyle';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { FormScrollView } from './FormScrollView';

interface FormContentProps extends PropsWithChildren {
  onRefresh?(): unknown;
}

export function FormContent({ children, onRefresh }: FormContentProps) {
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView refreshControl={refreshControl} contentContainerStyle={contentStyle}>
      {children}
    </FormScrollView>
  );
}
