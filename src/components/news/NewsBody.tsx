import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';
import { radius, space, themed, typography } from '@/theme';

/** Offline, or from anywhere but an https address, a picture gives way to its description. */
function Picture({ url, description }: { url: string; description: string }): ReactNode {
  const styles = useStyles();
  const [hasFailed, setFailed] = useState(!url.startsWith('https://'));
  if (hasFailed) return <Text color="textMuted">{description}</Text>;
  return (
    <Image
      source={{ uri: url }}
      alt={description}
      resizeMode="contain"
      onError={() => setFailed(true)}
      style={styles.picture}
    />
  );
}

const RULES: RenderRules = {
  image: ({ key, attributes, content }) => (
    <Picture key={key} url={attributes.src} description={content} />
  ),
};

export function NewsBody({ markdown }: { markdown: string }): ReactNode {
  const openLink = useOpenLink();

  function onLinkPress(url: string): boolean {
    openLink(url);
    // True would have the library open it too, unchecked.
    return false;
  }

  return (
    <Markdown style={useStyles()} rules={RULES} onLinkPress={onLinkPress}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themed(colors => {
  const heading = { ...typography.title, marginTop: space.md, marginBottom: space.xs };
  const code = { borderWidth: 0, backgroundColor: colors.sunken };
  return StyleSheet.create({
    body: { fontSize: 16, lineHeight: 24, color: colors.text },
    heading1: heading,
    heading2: heading,
    heading3: { ...heading, ...typography.strong },
    link: { color: colors.primary },
    list_item: { marginVertical: 2 },
    blockquote: {
      marginLeft: 0,
      marginVertical: space.sm,
      paddingHorizontal: space.md,
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
    code_inline: code,
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.hairline },
    table: { borderColor: colors.hairline },
    tr: { borderColor: colors.hairline },
    picture: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.control },
  });
});
