import { useRecords } from '@/hooks/records/useRecords';
import { useSave } from '@/hooks/records/useSave';
import { changeSettings } from '@/lib/actions/settings';
import { trimmedOrAbsent } from '@/lib/basics/text';
import { PUBLISHER_NAME } from '@/lib/records/fields/territory';
import { textProblem } from '@/lib/records/limits';
import { settingsOf } from '@/lib/records/settings';

interface PublisherName {
  name: string | undefined;
  /** Saves the text unless it is too long, and gives the name that is stored afterwards. */
  rename: (text: string) => string;
}

export function usePublisherName(): PublisherName {
  const name = useRecords((records) => settingsOf(records).publisherName);
  const save = useSave();

  const rename = (text: string): string => {
    const publisherName = textProblem(PUBLISHER_NAME, text) ? name : trimmedOrAbsent(text);
    if (publisherName !== name)
      void save(changeSettings({ publisherName }), { subject: PUBLISHER_NAME.label });
    return publisherName ?? '';
  };
  return { name, rename };
}
