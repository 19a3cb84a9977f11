import { useState } from 'react';
import { Pressable } from 'react-native';
import { Button, Icon, Sheet, Text, TextField } from '../../components';
import { changeServerUrl } from '../../features/preferences/changeServerUrl';
import { selectServerUrl } from '../../features/preferences/preferencesSlice';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { getErrorMessage } from '../../services/errorMessages';

/** The server's address, and the sheet that changes it. */
export function ServerAddress() {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectServerUrl);
  // A release build may have no default address.
  const [isOpen, setIsOpen] = useState(serverUrl === '');
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const serverName = serverUrl.replace(/^https?:\/\//, '') || 'No server chosen';

  function openSheet() {
    setText(serverUrl);
    setErrorMessage(undefined);
    setIsOpen(true);
  }

  async function saveAddress() {
    try {
      await dispatch(changeServerUrl(text));
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${serverName}, Change server`}
        onPress={openSheet}
        className="min-h-12 flex-row items-center justify-center gap-2 px-4 active:opacity-70"
      >
        <Icon name="server-outline" size={16} />
        <Text variant="caption" numberOfLines={1} className="shrink">
          {serverName}
        </Text>
        <Text variant="captionStrong" color="primary">
          Change
        </Text>
      </Pressable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Your server"
        footer={<Button label="Save" onPress={saveAddress} />}
      >
        <TextField
          label="Server address"
          hint="Ask your administrator for this address."
          placeholder="https://stowline.company.com"
          value={text}
          error={errorMessage}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={setText}
          onSubmitEditing={saveAddress}
        />
      </Sheet>
    </>
  );
}
