import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { TypedHouseList } from '@/hooks/addresses/useHouseList';
import { countedRecords } from '@/lib/format/words';
import { houseLabel } from '@/lib/places/address';

import { DoorPills } from './DoorPills';
import { QuestionRow } from './Questions';
import { SectionRow } from './Section';

/** The houses that a typed list will make, and what it leaves unclear. */
export function HouseListReading({ houses, questions, answers, answer }: TypedHouseList): ReactNode {
  if (houses.length + questions.length === 0) return null;
  return (
    <Card variant="rows">
      {questions.map((question) => (
        <QuestionRow key={question.id} question={question} answers={answers} onAnswer={answer} />
      ))}
      {houses.length > 0 && (
        <SectionRow>
          <Text size="small" color="secondary">
            Reads as {countedRecords(houses.length, 'houses')}
          </Text>
          <DoorPills doors={houses.map((house) => ({ label: houseLabel(house) }))} />
        </SectionRow>
      )}
    </Card>
  );
}
