import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useRecords } from '@/hooks/records/useRecords';
import { RECORD_NOUNS } from '@/lib/format/words';
import type { TreeCollection } from '@/lib/records/tree';
import type { RecordOf } from '@/lib/records/types';

import { NothingHere } from './NothingHere';

interface RouteRecordProps<C extends TreeCollection> {
  collection: C;
  /** The route parameter that holds the id. */
  param?: string;
  children: (record: RecordOf[C]) => ReactNode;
}

/** Renders a screen for the record that the route names, or says that it is gone. */
export function RouteRecord<C extends TreeCollection>({
  collection,
  param = 'id',
  children,
}: RouteRecordProps<C>): ReactNode {
  const id = String(useLocalSearchParams()[param]);
  const record = useRecords((records) => records.get(collection, id));
  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  return (
    <NothingHere
      title={`This ${RECORD_NOUNS[collection][0]} has been deleted`}
      message="It is no longer on this phone."
    />
  );
}
