import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, PageList, Row, Sheet, Text, TextField, Touchable } from '@/components/ui';
import type { ContentsEntry, OpenedBooklet } from '@/device/booklet-views';
import { space } from '@/theme';
import type { Place } from '@fernleaf/contract';

const DEEPEST_INDENT = 3;

interface Picking {
  onPick(place: Place): void;
}

function GoToPage({ pages, onPick }: Picking & { pages: number }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isRefused, setRefused] = useState(false);

  function go(): void {
    const page = Number(text);
    if (Number.isInteger(page) && page >= 1 && page <= pages) onPick({ format: 'pdf', page });
    else setRefused(true);
  }

  return (
    <Column gap="sm" style={styles.goToPage}>
      <TextField
        label={t('reader.goToPage')}
        placeholder={`1–${pages}`}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={go}
        error={isRefused ? t('reader.badPage', { pages }) : null}
      />
      <Button tone="primary" label={t('reader.go')} onPress={go} />
    </Column>
  );
}

function Entry({
  entry: { title, depth, place },
  onPick,
}: Picking & { entry: ContentsEntry }): ReactNode {
  return (
    <Touchable
      onPress={() => onPick(place)}
      style={{ paddingLeft: Math.min(depth, DEEPEST_INDENT) * space.lg }}
    >
      <Row>
        <Column fill>
          <Text variant={depth === 0 ? 'strong' : 'body'}>{title}</Text>
        </Column>
        {place.format === 'pdf' && <Text color="textMuted">{place.page}</Text>}
      </Row>
    </Touchable>
  );
}

export function ContentsSheet({
  opened,
  onPick,
  onClose,
}: Picking & { opened: OpenedBooklet; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('reader.contents')} onClose={onClose}>
      <PageList
        data={opened.contents}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <Entry entry={item} onPick={onPick} />}
        ListHeaderComponent={
          opened.pageCount ? <GoToPage pages={opened.pageCount} onPick={onPick} /> : undefined
        }
        ListEmptyComponent={<Text color="textSoft">{t('reader.noContents')}</Text>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  goToPage: { marginBottom: space.lg },
});
