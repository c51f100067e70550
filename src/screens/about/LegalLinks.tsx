import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { hasImprint, type Publisher } from './publisher';

type Props = {
  publisher: Publisher;
  onOpen: (routeName: 'Imprint' | 'Privacy' | 'Licenses') => void;
};

export function LegalLinks({ publisher, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {hasImprint(publisher) && (
        <LinkRow
          icon="card-account-details-outline"
          label={t('about.imprint.title')}
          onPress={() => onOpen('Imprint')}
        />
      )}
      <LinkRow
        icon="shield-lock-outline"
        label={t('about.privacy.title')}
        onPress={() => onOpen('Privacy')}
      />
      <LinkRow
        icon="file-document-outline"
        label={t('about.licenses.title')}
        onPress={() => onOpen('Licenses')}
      />
    </Card>
  );
}
