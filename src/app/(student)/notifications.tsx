import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionHint } from '@/components/more/PushPermission';
import { QuietHoursCard } from '@/components/more/QuietHoursCard';
import { Card, Divider, Page, Placeholder, ToggleRow } from '@/components/ui';
import { useSettings } from '@/hooks/useStudent';

const TOGGLES = [
  { name: 'notifyMail', icon: 'mail' },
  { name: 'notifyGrades', icon: 'ribbon' },
  { name: 'notifyNews', icon: 'newspaper' },
] as const;

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { data, change } = settings;
  if (!data)
    return (
      <Page>
        <Placeholder {...settings} />
      </Page>
    );
  return (
    <Page>
      <PushPermissionHint />
      <Card>
        {TOGGLES.map(({ name, icon }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ToggleRow
              icon={icon}
              title={t(`notifications.${name}`)}
              detail={t(`notifications.${name}Line`)}
              value={data[name]}
              onChange={isOn => change({ [name]: isOn })}
            />
          </Fragment>
        ))}
      </Card>
      <QuietHoursCard
        quietHours={data.quietHours}
        onChange={quietHours => change({ quietHours })}
      />
    </Page>
  );
}
