import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui';
import { splitLinks } from '@/lib/alerts/split-links';
import { openUrl } from '@/lib/open-url';

type LinkedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { text: string };

export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  return (
    <Text selectable {...textProps}>
      {splitLinks(text).map(({ content, url }, index) =>
        url ? (
          <Text
            key={index}
            variant={textProps.variant}
            color="link"
            role="link"
            onPress={() => openUrl(url)}
            style={styles.link}
          >
            {content}
          </Text>
        ) : (
          content
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
