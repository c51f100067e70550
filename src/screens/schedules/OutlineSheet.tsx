import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import type { OutlinePart } from '../../utils/schedules/scheduleOutline';
import { joinParts } from '../../utils/sharing/lineDescription';

type Props = { parts: OutlinePart[]; onSelect: (part: OutlinePart) => void; onClose: () => void };

export function OutlineSheet({ parts, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('schedules.outline')} onClose={onClose}>
      <RowGroup>
        {parts.map(part => (
          <LinkRow
            key={part.node.id}
            label={part.node.title}
            description={joinParts([
              part.node.label,
              t('schedules.partCodes', { first: part.firstCode, last: part.lastCode }),
            ])}
            onPress={() => {
              onClose();
              onSelect(part);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
