import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface CodeEntryProps {
  onSubmit(text: string): void;
  autoFocus: boolean;
}

/** Manual entry. The field keeps its focus, so that several codes can be typed in a row. */
export function CodeEntry({ onSubmit, autoFocus }: CodeEntryProps) {
  const [text, setText] = useState('');

  function submitText(submittedText: string) {
    onSubmit(submittedText);
    setText('');
  }

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        <TextField
          label="Code on the label"
          value={text}
          onChangeText={setText}
          // A wedge scanner's Enter can arrive before its last characters have reached `text`.
          onSubmitEditing={event => submitText(event.nativeEvent.text)}
          autoFocus={autoFocus}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          submitBehavior="submit"
        />
      </View>
      <Button
        label="Enter"
        aria-label="Enter code"
        size="medium"
        className="min-h-[52px]"
        isDisabled={text.trim() === ''}
        onPress={() => submitText(text)}
      />
    </View>
  );
}
