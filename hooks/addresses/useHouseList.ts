import { useMemo, useState } from 'react';

import type { Answers } from '@/lib/addresses/questions';
import { readHouseList, type HouseList } from '@/lib/addresses/readHouseList';

export interface TypedHouseList extends HouseList {
  answers: Answers;
  answer: (answers: Answers) => void;
}

export function useHouseList(list: string, onAnswer: () => void): TypedHouseList {
  const [answers, setAnswers] = useState<Answers>({});
  const reading = useMemo(() => readHouseList(list, answers), [list, answers]);
  return {
    ...reading,
    answers,
    answer: (more) => {
      setAnswers({ ...answers, ...more });
      onAnswer();
    },
  };
}
