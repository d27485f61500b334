import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Row } from './Row';

interface DisclosureProps {
  title: string;
  detail?: string;
  startsOpen?: boolean;
  children: ReactNode;
}

/** A row that opens to show more. */
export function Disclosure({ startsOpen = false, children, ...row }: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(startsOpen);
  return (
    <View>
      <Row {...row} expanded={open} onPress={() => setOpen(!open)} />
      {open && <View className="gap-3 border-b border-line pb-4">{children}</View>}
    </View>
  );
}
