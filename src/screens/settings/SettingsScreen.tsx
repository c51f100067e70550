import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/ChoiceField';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppStores, useEntitlement, useSettings } from '../../context/storeHooks';
import { settingsSchema } from '../../utils/storage/settings';
import { hasImprint, PUBLISHER } from '../about/publisher';
import { LawVersionRow } from '../calculator/LawVersionRow';
import { PurchaseStatusCard } from './PurchaseStatusCard';
import { RestorePurchase } from './RestorePurchase';
import { StorageProblemNotice } from './StorageProblemNotice';
import { VatRateField } from './VatRateField';

const THEMES = settingsSchema.entries.theme.options;
const LANGUAGES = settingsSchema.entries.language.options;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const { updateSettings } = useAppStores().settings.getState();
  const isOwned = useEntitlement(state => state.status === 'pro');
  return (
    <Screen title={t('common.tab.Settings')}>
      <StorageProblemNotice recordKey="settings" />
      <StorageProblemNotice recordKey="entitlement" />
      <PurchaseStatusCard />
      {!isOwned && <RestorePurchase />}

      <SectionTitle title={t('settings.defaults')} />
      <Card>
        <LawVersionRow
          label={t('law.title')}
          defaultLabel={t('settings.currentLaw')}
          lawVersion={settings.defaultLawVersion}
          onSelect={defaultLawVersion => updateSettings({ defaultLawVersion })}
        />
        <VatRateField
          vatRate={settings.vatRate}
          onSelect={vatRate => updateSettings({ vatRate })}
        />
      </Card>

      <SectionTitle title={t('settings.display')} />
      <Card>
        <ChoiceField
          label={t('settings.theme.label')}
          columnCount={3}
          options={THEMES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          selectedValue={settings.theme}
          onSelect={theme => updateSettings({ theme })}
        />
        <ChoiceField
          label={t('settings.language.label')}
          columnCount={3}
          options={LANGUAGES.map(value => ({ value, label: t(`settings.language.${value}`) }))}
          selectedValue={settings.language}
          onSelect={language => updateSettings({ language })}
        />
      </Card>

      <SectionTitle title={t('settings.information')} />
      <Card>
        <LinkRow
          icon="help-circle-outline"
          label={t('settings.helpLibrary')}
          onPress={() => navigation.navigate('HelpLibrary')}
        />
        <LinkRow
          icon="information-outline"
          label={t('settings.about')}
          onPress={() => navigation.navigate('About')}
        />
        {/* § 5 DDG: the Impressum must be at most two taps away. */}
        {hasImprint(PUBLISHER) && (
          <LinkRow
            icon="card-account-details-outline"
            label={t('about.imprint.title')}
            onPress={() => navigation.navigate('Imprint')}
          />
        )}
      </Card>
    </Screen>
  );
}
