import { useFileJob } from '@/hooks/files/useFileJob';
import { useSaveMerge } from '@/hooks/merging/useSaveMerge';
import { goBack } from '@/hooks/navigation/go';
import { useServices } from '@/hooks/phone/useServices';
import { useRepository } from '@/hooks/records/useRepository';
import { finishGently } from '@/lib/basics/steps';
import { contextOf } from '@/lib/changes/changeSet';
import { planImport, type ImportAnswers, type ImportPlan } from '@/lib/exchange/import/planImport';
import { offerImport } from '@/lib/stores/import.store';
import { withProgress } from '@/lib/stores/progress';

import { IMPORT_FAILED } from './useImport';

interface ImportAnswering {
  /** Works the preview out again. */
  answer: (answers: ImportAnswers) => void;
  accept: () => void;
}

export function useImportAnswers({ file, merge }: ImportPlan): ImportAnswering {
  const { records } = useRepository();
  const services = useServices();
  const runJob = useFileJob(IMPORT_FAILED);
  const saveMerge = useSaveMerge();

  return {
    answer: (answers) =>
      runJob(() =>
        withProgress('Comparing the records', async (report) =>
          offerImport(await finishGently(planImport(records, file, answers, contextOf(services)), report)),
        ),
      ),
    accept: () =>
      runJob(async () => {
        await saveMerge(merge, 'Records imported');
        goBack();
      }),
  };
}
