import { formatUnsentWork } from '../domain/formatUnsentWork';
import { selectUnsentWork } from '../features/queue/queueSelectors';
import { useAppSelector } from './useAppSelector';

/** What is waiting to be sent, over all sites; null when nothing is. */
export function useUnsentWorkText(): string | null {
  return useAppSelector(state => formatUnsentWork(selectUnsentWork(state)));
}
