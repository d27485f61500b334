import { listMunicipalities, municipalityLabel, type Municipality } from '@hometown-tax/contract';
import { useId, useState, type ComponentProps, type KeyboardEvent, type ReactElement } from 'react';
import { useReply } from '@/api';
import { useLanguage } from '@/i18n';
import { Field } from '@/parts';
import { useMunicipalityTexts } from './texts';

const SUGGESTIONS = 8;
const popup = 'absolute inset-x-0 z-10 mt-2 rounded-card border border-line bg-page shadow-floating';

/** Only ever the matches of `q` itself, so that a quick Enter cannot take those of fewer letters. */
function useMatches(q: string | undefined): { matches: Municipality[]; trouble?: string } {
  const t = useMunicipalityTexts();
  const query = { q, includeSuspended: true };
  const { data, error } = useReply(listMunicipalities, { query }, { enabled: Boolean(q) });
  return {
    matches: data?.items.slice(0, SUGGESTIONS) ?? [],
    trouble: data?.items.length === 0 ? t('noSuchName') : error?.message,
  };
}

interface Props extends Omit<ComponentProps<'input'>, 'value' | 'onChange'> {
  /** A code, or '' for none. */
  value: string;
  onChange: (code: string) => void;
}

/** Finds one of the 1,741 municipalities as its name is typed. */
export function MunicipalityBox({ value, onChange, ...input }: Props): ReactElement {
  const t = useMunicipalityTexts();
  const language = useLanguage();
  const listId = useId();
  const [typed, setTyped] = useState<string>();
  const [active, setActive] = useState(0);
  const { matches, trouble } = useMatches(typed?.trim());
  const chosen = useMatches(value).matches.find(({ code }) => code === value);

  function choose({ code }: Municipality): void {
    onChange(code);
    setTyped(undefined);
  }

  function steer(event: KeyboardEvent): void {
    const match = matches[active];
    // Enter on a half-typed name must not send the form with the earlier choice.
    if (typed && event.key === 'Enter' && !event.nativeEvent.isComposing) event.preventDefault();
    if (!match || event.nativeEvent.isComposing) return;
    if (event.key === 'ArrowDown') setActive((active + 1) % matches.length);
    else if (event.key === 'ArrowUp') setActive((active + matches.length - 1) % matches.length);
    else if (event.key === 'Enter') choose(match);
    else if (event.key === 'Escape') setTyped(undefined);
    else return;
    event.preventDefault();
    event.stopPropagation();
  }

  return (
    <div className="relative">
      <input
        {...input}
        role="combobox"
        autoComplete="off"
        maxLength={50}
        aria-expanded={matches.length > 0}
        aria-controls={listId}
        aria-activedescendant={matches[active] && `${listId}-${active}`}
        placeholder={t('typeToFind')}
        className="control block"
        value={typed ?? (chosen ? municipalityLabel(chosen, language) : value)}
        onFocus={({ target }) => target.select()}
        onBlur={() => setTyped(undefined)}
        onKeyDown={steer}
        onChange={({ target }) => {
          setTyped(target.value);
          setActive(0);
          if (target.value === '') onChange('');
        }}
      />
      <ul
        id={listId}
        role="listbox"
        aria-label={t('municipalities')}
        hidden={matches.length === 0}
        className={`${popup} p-1`}
        onMouseDown={(event) => event.preventDefault()}
      >
        {matches.map((match, index) => (
          <li
            key={match.code}
            id={`${listId}-${index}`}
            role="option"
            aria-selected={index === active}
            className="flex cursor-pointer justify-between gap-3 rounded-tile px-3 py-2 hover:bg-field aria-selected:bg-accent-soft"
            onClick={() => choose(match)}
          >
            {municipalityLabel(match, language)} <span className="text-muted">{match.code}</span>
          </li>
        ))}
      </ul>
      {trouble && (
        <p role="alert" className={`${popup} px-4 py-3 text-muted`}>
          {trouble}
        </p>
      )}
    </div>
  );
}

export function MunicipalityField(field: { name: string; label: string; hint?: string }): ReactElement {
  return (
    <Field {...field}>
      {({ onChange, ...binding }) => (
        <MunicipalityBox {...binding} onChange={(value) => onChange({ target: { value } })} />
      )}
    </Field>
  );
}
