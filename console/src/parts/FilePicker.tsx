import type { Endpoint } from '@hometown-tax/contract';
import { Upload } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Notice } from './status';
import { useCommonTexts } from './texts';

interface Props {
  label: string;
  hint?: string;
  /** The upload's endpoint: a file past its limit is refused before it is sent. */
  endpoint: Endpoint;
  accept?: string;
  disabled?: boolean;
  onPick: (file: File) => void;
}

/** Takes a file by click, keyboard or drop. */
export function FilePicker({ label, hint, endpoint, accept, disabled, onPick }: Props): ReactElement {
  const t = useCommonTexts();
  const [tooLarge, setTooLarge] = useState<string>();
  const { maxBytes = Infinity, contentTypes = [] } = endpoint.upload ?? {};

  function pick(file: File): void {
    setTooLarge(file.size > maxBytes ? file.name : undefined);
    if (file.size <= maxBytes) onPick(file);
  }

  return (
    <>
      <div className="relative flex flex-col items-center gap-1 rounded-card border-2 border-dashed border-line p-6 text-center outline-2 outline-offset-2 outline-accent hover:border-accent has-[:focus-visible]:outline">
        <Upload className="text-accent" />
        <p className="font-bold">{label}</p>
        {hint && <p className="text-xs text-muted">{hint}</p>}
        <input
          type="file"
          aria-label={label}
          accept={accept ?? contentTypes.join()}
          disabled={disabled}
          className="absolute inset-0 w-full cursor-pointer opacity-0"
          onChange={({ target }) => {
            if (target.files?.[0]) pick(target.files[0]);
            // Lets the same file be chosen again once it is mended.
            target.value = '';
          }}
        />
      </div>
      {tooLarge && (
        <Notice tone="bad">
          {t('fileTooLarge', { name: tooLarge, megabytes: Math.floor(maxBytes / 1e6) })}
        </Notice>
      )}
    </>
  );
}
