import type { PropsWithChildren } from 'react';
import { useContentStyle } from '../hooks/useContentStyle';
import { FormScrollView } from './FormScrollView';

export function FormContent({ children }: PropsWithChildren) {
  const contentStyle = useContentStyle();
  return <FormScrollView contentContainerStyle={contentStyle}>{children}</FormScrollView>;
}
