import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { type Action, Button } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`mt-2 ${isLargeText ? 'items-start' : 'flex-row items-center gap-2'}`}>
      <View className={`flex-row items-center gap-2 ${isLargeText ? 'w-full' : 'flex-1'}`}>
        <View className="h-4 w-1 rounded-full bg-primary" />
        <Text role="heading" variant="button" className="flex-1">
          {title}
        </Text>
      </View>
      {action && (
        <Button
          {...action}
          variant="text"
          size="medium"
          className={isLargeText ? '-mb-2 -ml-1' : '-my-3 -mr-3'}
        />
      )}
    </View>
  );
}
