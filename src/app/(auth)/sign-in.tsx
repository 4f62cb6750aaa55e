import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SignInCard } from '@/components/auth/SignInCard';
import { Mark } from '@/components/shell/Mark';
import { Column, Text } from '@/components/ui';
import { useInstitutionName } from '@/hooks/useInstitutionName';
import { space } from '@/theme';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const institutionName = useInstitutionName();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Mark size={80} />
        <Column style={styles.name}>
          <Text variant="headline" centered>
            {t('common.appName')}
          </Text>
          <Text color="textSoft" centered>
            {institutionName ?? ' '}
          </Text>
        </Column>
        <SignInCard />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  name: { marginTop: space.md, marginBottom: space.xl },
});
