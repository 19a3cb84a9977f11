import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from '../../components/Text';
import { splitByMatches } from '../../domain/splitByMatches';

interface HighlightedTextProps extends TextProps {
  text: string;
  term: string;
}

export function HighlightedText({ text, term, ...props }: HighlightedTextProps) {
  return (
    <Text {...props}>
      {splitByMatches(text, term).map((segment, index) =>
        segment.isMatch ? (
          // The kit's Text would reset the size that this segment has to inherit.
          <NativeText key={index} className="bg-primary-tint font-bold text-primary">
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
