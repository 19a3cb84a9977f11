import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, FormTextField, Text } from '../../components';
import { zCodeRequest } from '../../services/generated/zod.gen';
import { getErrorMessage } from '../../services/errorMessages';
import { SignOnButton } from './SignOnButton';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your work email.')
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email like name@company.com.'),
});

interface EmailFormProps {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailForm({ initialEmail, onSubmit }: EmailFormProps) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await onSubmit(email);
    } catch (error) {
      setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          Sign in
        </Text>
        <Text color="secondaryText">We'll email you a one-time code.</Text>
      </View>
      <FormTextField
        control={control}
        name="email"
        label="Work email"
        placeholder="you@company.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={zCodeRequest.shape.email.maxLength ?? undefined}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label="Send code" isLoading={formState.isSubmitting} onPress={submitEmail} />
      <SignOnButton />
    </>
  );
}
