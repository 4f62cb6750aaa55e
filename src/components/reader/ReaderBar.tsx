import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BookmarkButton } from '@/components/notes/BookmarkButton';
import { NoteSheet } from '@/components/notes/NoteSheet';
import { BookletSearchSheet } from '@/components/search/BookletSearchSheet';
import { Bar, Column, IconButton, ProgressBar, Row, Text } from '@/components/ui';
import type { OpenedBooklet, Whereabouts } from '@/device/booklet-views';
import { usePlaceLabel } from '@/hooks/usePlaceLabel';
import type { InstalledCopy } from '@/store/library.store';
import type { Place } from '@fernleaf/contract';

import { AppearanceSheet } from './AppearanceSheet';
import { ContentsSheet } from './ContentsSheet';

interface Props {
  copy: InstalledCopy;
  opened: OpenedBooklet | null;
  whereabouts: Whereabouts | null;
  goTo(place: Place): void;
  children: ReactNode;
}

export function ReaderBar({ copy, opened, whereabouts, goTo, children }: Props): ReactNode {
  const { t } = useTranslation();
  const labelOf = usePlaceLabel();
  const [sheet, setSheet] = useState<'contents' | 'search' | 'appearance' | 'note' | null>(null);
  const { courseId, bookletId, title, version } = copy;
  const spot = whereabouts && {
    ...whereabouts,
    courseId,
    bookletId,
    bookletTitle: title,
    bookletVersion: version,
  };

  const close = (): void => setSheet(null);
  function jump(place: Place): void {
    close();
    goTo(place);
  }

  return (
    <Bar>
      {children}
      <Column gap="xs">
        <ProgressBar percent={Math.round((whereabouts?.progress ?? 0) * 100)} />
        <Text variant="caption" color="textSoft" numberOfLines={1} centered>
          {whereabouts ? labelOf(whereabouts, opened?.pageCount) : t('common.loading')}
        </Text>
        <Row gap="xs" style={styles.tools}>
          <IconButton
            icon="list"
            label={t('reader.contents')}
            disabled={!spot}
            onPress={() => setSheet('contents')}
          />
          <IconButton
            icon="search"
            label={t('search.inBooklet')}
            disabled={!spot}
            onPress={() => setSheet('search')}
          />
          {copy.format !== 'pdf' && (
            <IconButton
              icon="text"
              label={t('reader.appearance')}
              onPress={() => setSheet('appearance')}
            />
          )}
          <BookmarkButton courseId={courseId} spot={spot} />
          <IconButton
            icon="create"
            label={t('notes.add')}
            disabled={!spot}
            onPress={() => setSheet('note')}
          />
        </Row>
      </Column>
      {sheet === 'contents' && opened && (
        <ContentsSheet opened={opened} onPick={jump} onClose={close} />
      )}
      {sheet === 'search' && <BookletSearchSheet copy={copy} onPick={jump} onClose={close} />}
      {sheet === 'appearance' && <AppearanceSheet onClose={close} />}
      {sheet === 'note' && spot && <NoteSheet target={spot} onClose={close} />}
    </Bar>
  );
}

const styles = StyleSheet.create({ tools: { justifyContent: 'space-around' } });
