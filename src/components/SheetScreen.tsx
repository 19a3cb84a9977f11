import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { type SheetContentProps, SheetPanel } from './SheetPanel';

/** A sheet that is a route, so other screens can open above it. Register it with SHEET_OPTIONS. */
export function SheetScreen(props: SheetContentProps) {
  const navigation = useNavigation();
  return (
    <View role="dialog" accessibilityViewIsModal aria-label={props.title} className="flex-1">
      <SheetPanel {...props} isOpen onClose={() => navigation.goBack()} />
    </View>
  );
}
