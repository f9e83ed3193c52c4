import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Field,
  ListRow,
  Screen,
  ScreenContent,
  Section,
  SegmentedControl,
  Text,
} from '@/components/common';
import { Slot } from '@/components/extensions';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useFarmName, useFarmProfile } from '@/hooks/useFarm';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { joinParts } from '@/i18n/formatters';
import { updateSettings } from '@/store/settings';

import { useSignOut } from './useSignOut';

const THEMES = ['system', 'light', 'dark'] as const;
const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

function PhonePreferences(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const [language, setLanguage] = useLanguage();
  return (
    <Section title={t('settings.thisPhone')}>
      <Field label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Field>
      <Field label={t('settings.theme')}>
        <SegmentedControl
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => dispatch(updateSettings({ theme }))}
        />
      </Field>
      <Field label={t('settings.units')}>
        <SegmentedControl
          label={t('settings.units')}
          options={UNIT_SYSTEMS.map((value) => ({
            value,
            label: t(`settings.unitSystems.${value}`),
          }))}
          value={settings.unitSystem}
          onChange={(unitSystem) => dispatch(updateSettings({ unitSystem }))}
        />
      </Field>
    </Section>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { currency } = useFarmProfile();
  const farmName = useFarmName();
  const email = useAppSelector((state) => state.session.account?.email);
  const signOut = useSignOut();
  return (
    <Screen title={t('settings.title')}>
      <ScreenContent>
        <ListRow
          icon="sprout"
          title={farmName}
          subtitle={joinParts(email, currency)}
          onPress={() => navigation.navigate('FarmForm')}
        />
        <PhonePreferences />
        <Section title={t('settings.dataAndAccount')}>
          <Slot name="settingsRows" />
          <Button
            variant="secondary"
            icon="logout"
            label={t('settings.signOut.action')}
            onPress={signOut}
          />
        </Section>
        <Text variant="small" color="muted" className="text-center">
          {joinParts(t('common.appName'), device.appVersion)}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
