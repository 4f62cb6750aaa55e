import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { type DownloadState, useDownload } from '@/hooks/useDownloads';
import { useFormats } from '@/hooks/useFormats';
import { useRuntime } from '@/hooks/useRuntime';
import type { BookletFile } from '@/lib/booklets';
import { routes } from '@/lib/routes';
import { radius, space, TONES, useColors } from '@/theme';

import { DeleteSheet } from './DeleteSheet';

const ICONS: Record<DownloadState, IconName> = {
  absent: 'arrow-down-circle',
  queued: 'time',
  'needs-wifi': 'wifi',
  downloading: 'hourglass',
  done: 'book',
  outdated: 'book',
  failed: 'alert-circle',
};

/** A tap downloads the file, or opens it once it is there. A long press deletes it. */
export function FormatChip({ file }: { file: BookletFile }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { system } = useRuntime().device;
  const { state, percent, isOnPhone, start } = useDownload(file);
  const [isDeleting, setDeleting] = useState(false);
  const format = file.format.toUpperCase();
  const size = useFormats().size(file.sizeBytes);
  const { ink, ground } = TONES[isOnPhone ? 'solid' : 'neutral'];

  function askToDelete(): void {
    system.buzz();
    setDeleting(true);
  }

  return (
    <>
      <Touchable
        aria-label={t('downloads.chip', {
          format,
          size,
          title: file.title,
          state: t(`downloads.state.${state}`, { percent }),
        })}
        onPress={
          isOnPhone ? () => router.navigate(routes.reader(file.bookletId, file.format)) : start
        }
        onLongPress={isOnPhone ? askToDelete : undefined}
        style={[styles.chip, { backgroundColor: colors[ground] }]}
      >
        <Row gap="xs">
          <Icon name={ICONS[state]} color={ink} size={15} />
          <Text variant="label" color={ink}>
            {format}
          </Text>
        </Row>
        <Text variant="caption" color={ink}>
          {size}
        </Text>
      </Touchable>
      {isDeleting && (
        <DeleteSheet title={file.title} files={[file]} onClose={() => setDeleting(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: 160,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
