import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/SectionTitle';
import { DetailsCard } from './DetailsCard';
import type { Publisher } from './publisher';

/** Renders nothing while the publisher has given no contact. */
export function PrivacyContact({ publisher }: { publisher: Publisher }): ReactElement | null {
  const { t } = useTranslation();
  const details = [
    { label: t('about.publisher.name'), text: publisher.name },
    { label: t('about.publisher.email'), text: publisher.privacyEmail || publisher.email },
    { label: t('about.privacy.policyUrl'), text: publisher.privacyPolicyUrl },
  ];
  if (details.every(({ text }) => text === '')) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('about.privacy.contact')} />
      <DetailsCard details={details} />
    </>
  );
}
