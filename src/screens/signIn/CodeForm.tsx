import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Button, FieldError, Spinner, Text } from '../../components';
import { verifyCode } from '../../features/session/sessionThunks';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { CODE_LENGTH, CodeField } from './CodeField';
import { getErrorMessage } from '../../services/errorMessages';
import { ResendButton } from './ResendButton';
import type { CodeRequest } from './useCodeRequest';

interface CodeFormProps {
  codeRequest: CodeRequest;
  onBack(): void;
}

// Sign-in is outside the navigator, which handles the back button everywhere else.
function useAndroidBackButton(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}

export function CodeForm({ codeRequest, onBack }: CodeFormProps) {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useAndroidBackButton(onBack);

  async function submitCode(digits: string) {
    setIsVerifying(true);
    try {
      await dispatch(verifyCode({ email: codeRequest.email, code: digits }));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setCode('');
      setIsVerifying(false);
    }
  }

  function changeCode(digits: string) {
    // The field stays editable while verifying, because disabling it would close the keyboard.
    if (isVerifying) {
      return;
    }
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          Check your email
        </Text>
        <Text color="secondaryText">
          Enter the code we sent to <Text variant="strong">{codeRequest.email}</Text>. It expires in
          10 minutes.
        </Text>
      </View>
      <CodeField value={code} onChange={changeCode} isInvalid={errorMessage !== null} />
      {errorMessage && <FieldError message={errorMessage} />}
      {isVerifying && <Spinner label="Signing in" />}
      <View className="-mb-2 gap-1">
        <ResendButton
          key={codeRequest.resendTime}
          codeRequest={codeRequest}
          onResult={setErrorMessage}
        />
        <Button label="Use a different email" variant="text" size="medium" onPress={onBack} />
      </View>
    </>
  );
}
