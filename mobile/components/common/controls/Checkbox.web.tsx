import type { ReactElement } from 'react';
import { CheckboxFace, type ToggleProps } from './CheckboxFace';

// expo-checkbox draws a real input here, which a label both names and widens.
export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <label className="cursor-pointer active:opacity-60">
      <CheckboxFace {...props} />
    </label>
  );
}
