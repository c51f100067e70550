import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { FieldPair } from '../../components/FieldPair';
import { Sheet } from '../../components/Sheet';
import type { HelpId } from '../../utils/help/helpIds';

type Props = {
  title: string;
  helpId: HelpId;
  /** The live amount of the entry. */
  subtotal?: { label: string; amountCents: number | null };
  /** Nothing has been entered, so closing the editor removes the entry. */
  isBlank?: boolean;
  onRemove: () => void;
  onClose: () => void;
  children: ReactNode;
};

/**
 * The frame of an entry's editor. Every keystroke goes into the draft, so closing it loses nothing.
 * The caller unmounts it while another screen, such as the help article, has the focus.
 */
export function EntrySheet({
  title,
  helpId,
  subtotal,
  isBlank,
  onRemove,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function removeEntry(): void {
    onClose();
    onRemove();
  }

  const closeEditor = isBlank ? removeEntry : onClose;
  return (
    <Sheet
      title={title}
      onClose={closeEditor}
      footer={
        <>
          <Divider />
          {subtotal && <AmountRow isTotal {...subtotal} />}
          <FieldPair>
            <Button variant="outlined" label={t('common.remove')} onPress={removeEntry} />
            <Button label={t('common.done')} onPress={closeEditor} />
          </FieldPair>
        </>
      }
    >
      {children}
      <Button
        variant="text"
        icon="help-circle-outline"
        label={t('customInvoice.explanation')}
        onPress={() => navigation.navigate('Help', { helpId })}
      />
    </Sheet>
  );
}
