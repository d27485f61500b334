import { ChevronDown, Search } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { useSearchParams } from 'react-router';
import { Button } from './Button';
import { useCommonTexts } from './texts';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** A filter kept in the address, so that going back keeps it. Never use it for personal data. */
export function useFilter<Value extends string = string>(
  name: string,
): [Value | undefined, (value?: Value) => void] {
  const [params, setParams] = useSearchParams();
  function set(value?: Value): void {
    const changed = new URLSearchParams(location.search);
    if (value) changed.set(name, value);
    else changed.delete(name);
    setParams(changed, { replace: true, preventScrollReset: true });
  }
  return [(params.get(name) ?? undefined) as Value | undefined, set];
}

export function Select({ options, ...rest }: ComponentProps<'select'> & { options: Option[] }): ReactElement {
  return (
    <span className="relative block">
      <select {...rest} className="control">
        {options.map(({ value, label }) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <ChevronDown size={16} className="pointer-events-none absolute right-4 top-3.5" />
    </span>
  );
}

interface FilterProps<Value extends string> {
  label: string;
  value: Value | undefined;
  onChange: (value?: Value) => void;
}

/** Its first option, with no value, reads `none`: "All" unless told. */
export function FilterSelect<Value extends string>(
  props: FilterProps<Value> & { options: Option<Value>[]; none?: string },
): ReactElement {
  const t = useCommonTexts();
  const { label, value, onChange, options, none = t('all') } = props;
  return (
    <label className="block min-w-44 space-y-1">
      <span className="font-bold">{label}</span>
      <Select
        aria-label={label}
        value={value ?? ''}
        options={[{ value: '', label: none }, ...options]}
        onChange={({ target }) => onChange((target.value || undefined) as Value | undefined)}
      />
    </label>
  );
}

export function SearchBox({
  label,
  value,
  onChange,
  placeholder,
}: FilterProps<string> & { placeholder?: string }): ReactElement {
  const t = useCommonTexts();
  return (
    <form
      role="search"
      className="flex max-w-md grow items-end gap-2"
      onSubmit={(event) => {
        event.preventDefault();
        onChange(String(new FormData(event.currentTarget).get('words')).trim() || undefined);
      }}
    >
      <label className="block grow space-y-1">
        <span className="font-bold">{label}</span>
        <input
          type="search"
          name="words"
          maxLength={100}
          defaultValue={value}
          placeholder={placeholder}
          className="control block"
        />
      </label>
      <Button type="submit" icon={Search}>
        {t('search')}
      </Button>
    </form>
  );
}

interface TogglesProps<Value extends string> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  options: (Option<Value> & { count?: string })[];
}

/** The dark strip of pills above a work list. */
export function Toggles<Value extends string>({
  label,
  value,
  onChange,
  options,
}: TogglesProps<Value>): ReactElement {
  return (
    <div
      role="group"
      aria-label={label}
      className="flex flex-wrap gap-1 rounded-sheet bg-band p-1.5 text-page"
    >
      {options.map((option) => (
        <button
          key={option.value}
          type="button"
          aria-pressed={option.value === value}
          className="flex min-h-10 items-center gap-2 rounded-pill px-5 font-bold outline-highlight hover:bg-ink aria-pressed:bg-accent"
          onClick={() => onChange(option.value)}
        >
          {option.label}
          {option.count !== undefined && (
            <span className="rounded-full bg-page px-2 text-xs text-ink">{option.count}</span>
          )}
        </button>
      ))}
    </div>
  );
}
