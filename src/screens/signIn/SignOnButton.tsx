import { useState } from 'react';
import { View } from 'react-native';
import { Button, FieldError, Text } from '../../components';
import { signOnWithProvider } from '../../features/signOn/signOnWithProvider';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useGetSignInOptionsQuery } from '../../services/authApi';
import { getErrorMessage } from '../../services/errorMessages';

/** Shown only when the server has a sign-on provider. */
export function SignOnButton() {
  const dispatch = useAppDispatch();
  const { data: options } = useGetSignInOptionsQuery();
  const [isSigningOn, setIsSigningOn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startSignOn() {
    setIsSigningOn(true);
    setErrorMessage(null);
    try {
      await dispatch(signOnWithProvider());
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      setIsSigningOn(false);
    }
  }

  if (!options?.isSignOnAvailable) {
    return null;
  }
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-card-border" />
        <Text variant="label">or</Text>
        <View className="h-px flex-1 bg-card-border" />
      </View>
      <Button
        label="Continue with social sign-on"
        variant="outline"
        isLoading={isSigningOn}
        onPress={startSignOn}
      />
      {errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}
