import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Card, Text } from '../../components';
import { FormScrollView } from '../../components/FormScrollView';
import { StowlineMark } from '../../components/StowlineMark';
import { selectIsSessionExpired } from '../../features/session/sessionSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ServerAddress } from './ServerAddress';
import { useCodeRequest } from './useCodeRequest';

function Brand() {
  return (
    <View className="min-h-56 grow-[2] items-center justify-center gap-1 rounded-b-sheet bg-primary-fill px-6 pb-16 pt-6">
      <StowlineMark size={72} />
      <Text role="heading" variant="display" color="onFill">
        Stowline
      </Text>
      <Text color="onFill" className="text-center">
        Restock, order and receive parts
      </Text>
    </View>
  );
}

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const codeRequest = useCodeRequest();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  async function sendFirstCode(email: string) {
    await codeRequest.sendCode(email);
    setIsEnteringCode(true);
  }

  return (
    <View className="flex-1 bg-background">
      <View className="bg-primary-fill" style={{ height: insets.top }} />
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <Brand />
        <View
          className="-mt-12 w-full max-w-md grow-[3] justify-between gap-3 self-center px-4"
          style={{ paddingBottom: insets.bottom + 8 }}
        >
          <Card hasPadding={false} className="gap-4 p-5">
            {isSessionExpired && !isEnteringCode && (
              <Banner
                tone="info"
                icon="clock-outline"
                title="Your session has ended"
                message="Sign in again. Anything unsent is still saved on this device."
              />
            )}
            {isEnteringCode ? (
              <CodeForm codeRequest={codeRequest} onBack={() => setIsEnteringCode(false)} />
            ) : (
              <EmailForm initialEmail={codeRequest.email} onSubmit={sendFirstCode} />
            )}
          </Card>
          {!isEnteringCode && <ServerAddress />}
        </View>
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
