import { useMemo, useState } from 'react';

import type { Answers } from '@/lib/addresses/questions';
import { readHouseList, type HouseList } from '@/lib/addresses/readHouseList';
import { refuseIfAny } from '@/lib/records/limits';
import type { HouseNumber } from '@/lib/records/types';

export interface TypedHouseList extends HouseList {
  answers: Answers;
  answer: (answers: Answers) => void;
  /** Throws an `InputError` for the field `list`, unless it can be added. */
  checked: () => readonly HouseNumber[];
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
    checked: () => {
      refuseIfAny({ list: reading.problem });
      return reading.houses;
    },
  };
}
