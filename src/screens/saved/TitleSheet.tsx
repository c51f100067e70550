import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAnnouncement } from '../../components/useAnnouncement';
import { findTitleProblem, MAXIMUM_TITLE_LENGTH } from '../../utils/saved/titles';

export type TitleAction = {
  label: string;
  /** Resolves to false if nothing was stored. */
  writeTitle(title: string): Promise<boolean>;
};

type Props = {
  heading: string;
  text: string;
  onChangeText: (text: string) => void;
  hint?: string;
  /** The first one is the main action. */
  actions: TitleAction[];
  onClose: () => void;
};

/** Asks for a title and closes once an action has stored it. After a failed write it stays open. */
export function TitleSheet({
  heading,
  text,
  onChangeText,
  hint,
  actions,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [runningAction, setRunningAction] = useState<string | null>(null);
  const [submitProblem, setSubmitProblem] = useState<'titleEmpty' | 'writeFailed' | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isWriting = useRef(false);
  const title = text.trim();
  const titleProblem = findTitleProblem(title);
  const problem = titleProblem === 'titleTooLong' ? titleProblem : submitProblem;
  const hasWriteFailed = problem === 'writeFailed';
  const error =
    problem && !hasWriteFailed
      ? { code: problem, params: { limit: MAXIMUM_TITLE_LENGTH } }
      : undefined;
  useAnnouncement(hasWriteFailed ? t('saved.titleWriteFailed') : null);

  async function submitTitle(action: TitleAction): Promise<void> {
    if (isWriting.current) {
      return;
    }
    setSubmitProblem(titleProblem === 'titleEmpty' ? titleProblem : null);
    if (titleProblem) {
      return;
    }
    isWriting.current = true;
    setRunningAction(action.label);
    if (await action.writeTitle(title)) {
      onClose();
    } else {
      isWriting.current = false;
      setRunningAction(null);
      setSubmitProblem('writeFailed');
    }
  }

  // With a choice between updating and copying, the return key must not make it.
  const onlyAction = actions.length === 1 ? actions[0] : undefined;
  return (
    <Sheet
      title={heading}
      onClose={onClose}
      footer={actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'filled' : 'outlined'}
          label={action.label}
          isBusy={runningAction === action.label}
          onPress={() => submitTitle(action)}
        />
      ))}
    >
      <TextField
        shouldAutoFocus
        label={t('saved.titleLabel')}
        text={text}
        hint={hint}
        error={error}
        onChangeText={nextText => {
          setSubmitProblem(null);
          onChangeText(nextText);
        }}
        onSubmit={onlyAction && (() => submitTitle(onlyAction))}
      />
      {hasWriteFailed && <Notice tone="error" message={t('saved.titleWriteFailed')} />}
    </Sheet>
  );
}
