import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsCard } from './DetailsCard';
import type { Publisher } from './publisher';

const FIELDS = [
  'name',
  'legalForm',
  'representative',
  'address',
  'email',
  'phone',
  'registerEntry',
  'vatId',
] as const;

function formatAddress({ street, postalCode, city, country }: Publisher): string {
  return [street, `${postalCode} ${city}`.trim(), country].filter(Boolean).join('\n');
}

export function ImprintDetails({ publisher }: { publisher: Publisher }): ReactElement {
  const { t } = useTranslation();
  const texts = { ...publisher, address: formatAddress(publisher) };
  return (
    <DetailsCard
      details={FIELDS.map(field => ({ label: t(`about.publisher.${field}`), text: texts[field] }))}
    />
  );
}
