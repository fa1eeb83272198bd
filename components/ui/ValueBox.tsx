import type { ReactNode } from 'react';

import { useFieldStyles } from './Field';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The look of a field whose value is picked elsewhere. */
export function ValueBox({
  text,
  glyph,
  isAtFault,
}: {
  text: string;
  glyph: Glyph;
  isAtFault?: boolean;
}): ReactNode {
  const styles = useFieldStyles();
  return (
    <Row spread style={[styles.box, isAtFault && styles.atFault]}>
      <Text>{text}</Text>
      <Icon glyph={glyph} />
    </Row>
  );
}
