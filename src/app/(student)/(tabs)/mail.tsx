import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Folder } from '@/components/mail/Folder';
import { Segments } from '@/components/ui';
import { space } from '@/theme';
import type { MailFolder } from '@fernleaf/contract';

const FOLDERS: MailFolder[] = ['inbox', 'sent'];

export default function MailScreen(): ReactNode {
  const { t } = useTranslation();
  const [folder, setFolder] = useState<MailFolder>('inbox');
  return (
    <>
      <View style={styles.folders}>
        <Segments
          choices={FOLDERS}
          value={folder}
          labelOf={choice => t(`mail.${choice}`)}
          onChange={setFolder}
        />
      </View>
      <Folder key={folder} folder={folder} />
    </>
  );
}

const styles = StyleSheet.create({ folders: { padding: space.lg, paddingBottom: space.xs } });
