import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Input } from '@/components/common';

const PAUSE_MS = 300;

interface KeywordInputProps {
  label: string;
  placeholder: string;
  maxLength: number;
  /** Called once typing pauses, and at once on Enter or on clearing. It must not change between renders. */
  onSettled: (text: string) => void;
  /** Called at each key press, with whether the field has any text. */
  onTyped?: (hasText: boolean) => void;
}

/** It holds the typed text itself, so a key press redraws the field and not the list beneath it. */
export function KeywordInput({ onSettled, onTyped, ...input }: KeywordInputProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const [text, setText] = useState('');
  const settle = useMemo(() => debounce(onSettled, PAUSE_MS), [onSettled]);
  useEffect(() => settle.cancel, [settle]);

  const type = (typed: string): void => {
    setText(typed);
    onTyped?.(typed !== '');
    settle(typed);
    if (typed === '') settle.flush();
  };

  return (
    <Input
      {...input}
      hideLabel
      icon="search"
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      value={text}
      onChangeText={type}
      onSubmitEditing={() => settle.flush()}
      trailing={
        text ? (
          <IconButton
            bare
            icon="close-circle"
            tone="muted"
            label={t('clearKeyword')}
            onPress={() => type('')}
          />
        ) : null
      }
    />
  );
}
