import { type ReactElement, useState } from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  icon: IconName;
  label: string;
  /** The title of the menu; defaults to `label`. */
  title?: string;
  actions: SheetAction[];
};

export function MenuButton({ icon, label, title = label, actions }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
