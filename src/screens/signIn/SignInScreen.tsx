import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, Card } from '../../components';
import { FormScrollView } from '../../components/FormScrollView';
import { selectExpiredEmail } from '../../features/session/sessionSlice';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { BrandHeader, BrandPane } from './Brand';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { ServerAddress } from './ServerAddress';
import { useCodeRequest } from './useCodeRequest';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsShortWindow();
  const expiredEmail = useAppSelector(selectExpiredEmail);
  const codeRequest = useCodeRequest();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  async function sendFirstCode(email: string) {
    await codeRequest.sendCode(email);
    setIsEnteringCode(true);
  }

  return (
    <View className="flex-1 bg-background">
      <View className="bg-primary-fill" style={{ height: insets.top }} />
      <View className="flex-1 flex-row" style={{ paddingRight: isSideBySide ? insets.right : 0 }}>
        {isSideBySide && <BrandPane />}
        <FormScrollView
          style={styles.scrollView}
          bounces={false}
          contentContainerStyle={styles.content}
        >
          {!isSideBySide && <BrandHeader />}
          <View
            className={`w-full max-w-md grow justify-between gap-3 self-center px-4 ${isSideBySide ? 'mt-3' : '-mt-12'}`}
            style={{ paddingBottom: insets.bottom + 8 }}
          >
            <Card hasPadding={false} className={isSideBySide ? 'gap-2 p-4' : 'gap-4 p-5'}>
              {expiredEmail !== null && !isEnteringCode && (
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
                <EmailForm
                  initialEmail={codeRequest.email || (expiredEmail ?? '')}
                  onSubmit={sendFirstCode}
                />
              )}
            </Card>
            {!isEnteringCode && <ServerAddress />}
          </View>
        </FormScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, content: { flexGrow: 1 } });
