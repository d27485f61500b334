import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { useState, type ComponentProps, type MouseEvent, type ReactElement } from 'react';
import { Link } from 'react-router';
import { toastFailure } from './toasts';

const tones = {
  main: 'bg-ink text-page hover:bg-band',
  plain: 'bg-field text-body hover:bg-line',
  danger: 'bg-bad-text text-page hover:opacity-90',
  quiet: 'text-accent hover:bg-accent-soft',
};

interface Look {
  tone?: keyof typeof tones;
  /** For a table's row. */
  small?: boolean;
  icon?: LucideIcon;
}

const classesOf = ({ tone = 'plain', small }: Look): string =>
  `inline-flex shrink-0 items-center justify-center gap-2 whitespace-nowrap rounded-pill font-bold transition
   active:scale-[0.97] aria-disabled:pointer-events-none aria-disabled:opacity-50
   ${small ? 'min-h-9 px-3' : 'min-h-11 px-5'} ${tones[tone]}`;

interface ButtonProps extends Look, Omit<ComponentProps<'button'>, 'onClick' | 'className'> {
  busy?: boolean;
  /** If it returns a promise, the button waits for it and shows its failure. */
  onClick?: () => unknown;
}

export function Button({
  tone,
  small,
  icon: Icon,
  busy,
  disabled,
  onClick,
  children,
  ...rest
}: ButtonProps): ReactElement {
  const [waiting, setWaiting] = useState(false);
  const working = busy || waiting;

  function press(event: MouseEvent): void {
    // A button with the `disabled` attribute would drop the keyboard's focus.
    if (disabled || working) return event.preventDefault();
    const outcome = onClick?.();
    if (!(outcome instanceof Promise)) return;
    setWaiting(true);
    outcome.catch(toastFailure).finally(() => setWaiting(false));
  }

  return (
    <button
      type="button"
      {...rest}
      aria-disabled={disabled || working}
      className={classesOf({ tone, small })}
      onClick={press}
    >
      {working ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
    </button>
  );
}

export function ButtonLink({
  tone,
  small,
  icon: Icon,
  children,
  ...rest
}: Look & ComponentProps<typeof Link>): ReactElement {
  return (
    <Link {...rest} className={classesOf({ tone, small })}>
      {Icon && <Icon size={16} />}
      {children}
    </Link>
  );
}
