import { View } from 'react-native';
import { type Action, EmptyState, ScrollContent } from '../../components';
import { HeaderBar } from '../../components/HeaderBar';

interface FailureScreenProps {
  title: string;
  message: string;
  action: Action;
}

/** A whole screen that needs no navigator and no store. */
export function FailureScreen(props: FailureScreenProps) {
  return (
    <View className="flex-1 bg-background">
      <HeaderBar title="Stowline" />
      <ScrollContent>
        <EmptyState icon="alert-circle-outline" tone="danger" {...props} />
      </ScrollContent>
    </View>
  );
}
