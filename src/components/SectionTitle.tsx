import { View } from 'react-native';
import { type Action, Button } from './Button';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  return (
    <View className="mt-2 flex-row items-center gap-2">
      <View className="h-4 w-1 rounded-full bg-primary" />
      <Text role="heading" variant="button" className="flex-1">
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="medium" className="-my-3 -mr-3" />}
    </View>
  );
}
