import { type ReactElement, useState } from 'react';
import type { ColorName } from '../context/theme/colors';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type Props = {
  icon: IconName;
  label: string;
  /** The title of the menu; defaults to `label`. */
  title?: string;
  color?: ColorName;
  actions: SheetAction[];
};

export function MenuButton({ icon, label, title = label, color, actions }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
