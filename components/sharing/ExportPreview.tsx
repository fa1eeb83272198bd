import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRepository } from '@/hooks/records/useRepository';
import { sampleOf } from '@/lib/exchange/export/sample';
import { describeScope, type ExportScope } from '@/lib/exchange/export/scope';
import { STATUS_LABELS } from '@/lib/format/words';

import { PreviewBox } from './PreviewBox';

export function ExportPreview({ scope }: { scope: ExportScope }): ReactNode {
  const { records } = useRepository();
  return (
    <PreviewBox>
      <Text size="small" weight="semibold">
        {describeScope(records, scope)}
      </Text>
      {sampleOf(records, scope).map(({ id, address, status, note }) => (
        <View key={id}>
          <Row spread wrap gap="xs">
            <Text size="small" color="secondary">
              {address}
            </Text>
            <Text size="small" color="quiet">
              {STATUS_LABELS[status]}
            </Text>
          </Row>
          {note !== undefined && (
            <Text size="caption" color="brand" numberOfLines={2}>
              {note}
            </Text>
          )}
        </View>
      ))}
    </PreviewBox>
  );
}
