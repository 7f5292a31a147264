import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { isRightToLeft } from '@/lib/community/postText';

interface PostTextProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  text: string;
}

export function PostText({ text, ...textProps }: PostTextProps): ReactNode {
  // The default alignment follows the direction of the app's language, not that of `text`.
  return (
    <ThemedText {...textProps} align={isRightToLeft(text) ? 'right' : undefined}>
      {text}
    </ThemedText>
  );
}
