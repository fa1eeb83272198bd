import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ExportSummary } from '@/hooks/sharing/useExportSummary';
import { STATUS_LABELS } from '@/lib/format/words';
import { OTHER_CALLS } from '@/lib/places/otherCalls';

import { PreviewBox } from './PreviewBox';

export function ExportPreview({ counts, sample, lacksOtherCalls }: ExportSummary): ReactNode {
  return (
    <PreviewBox>
      <Text size="small" weight="semibold">
        {counts}
      </Text>
      {sample.map(({ id, address, status, note }) => (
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
      {lacksOtherCalls && (
        <Text size="caption" color="quiet">
          “{OTHER_CALLS}” stays out while notes are off.
        </Text>
      )}
    </PreviewBox>
  );
}
