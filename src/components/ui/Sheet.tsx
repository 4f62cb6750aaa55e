import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space, themed } from '@/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** For content that is a list: the sheet is as tall as it can be, and does no scrolling itself. */
  tall?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // It would otherwise stay on top of a screen that a push has opened.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          onPress={onClose}
          style={{ flexGrow: tall ? 0 : 1, minHeight: top + space.lg }}
        />
        <View
          onAccessibilityEscape={onClose}
          aria-modal
          style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}
        >
          <Row style={styles.header}>
            <Column fill>
              <Text variant="title" role="heading">
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  line: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  line,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmProps): ReactNode {
  const { t } = useTranslation();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSoft">{line}</Text>
      <Button tone="danger" label={confirmLabel} onPress={confirm} />
      <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: 560,
      borderTopLeftRadius: radius.hero,
      borderTopRightRadius: radius.hero,
      backgroundColor: colors.card,
    },
    tall: { flex: 1, backgroundColor: colors.page },
    header: { padding: space.sm, paddingLeft: space.lg, paddingBottom: 0 },
    content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  })
);
