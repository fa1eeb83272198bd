import type { ReactNode } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { NOTICES, type NoticeKind } from '@/lib/merge/preview/notices';
import type { Preview } from '@/lib/merge/preview/preview';
import { CHOICE_KINDS, type ChoiceKind } from '@/lib/merge/request';

import { PreviewCard, type PreviewHeading } from './PreviewCard';

const NOTICE_HEADINGS: Record<NoticeKind, PreviewHeading> = {
  forgotten: {
    title: 'Households forgotten',
    hint: 'As on your other device, their people, visits and notes are erased.',
    tone: 'danger',
  },
  futureDate: {
    title: 'Dated in the future',
    hint: 'A phone’s clock may be wrong. These count from now, so what you log next comes after them.',
    tone: 'warning',
  },
  textReplaced: {
    title: 'Text replaced',
    hint: 'What you typed here is kept as “Earlier version”.',
    tone: 'warning',
  },
  campaignRestarted: { title: 'Campaigns restarted', tone: 'warning' },
  archived: { title: 'Territories that arrive archived' },
  sameLabel: {
    title: 'Two people with one label',
    hint: 'Both are kept. Delete one if they are the same person.',
  },
  sameName: { title: 'Two places with one name', hint: 'They stay separate.' },
};

const CHOICE_HEADINGS: Record<ChoiceKind, PreviewHeading> = {
  decline: {
    title: 'Do-not-calls that you had cleared',
    hint: 'Each is set again unless you decline it.',
    tone: 'danger',
  },
  separate: { title: 'Same name as one of yours', hint: 'The two become one unless you keep them separate.' },
  take: { title: 'Their later changes', hint: 'Yours stay as they are, except for those you turn on.' },
  restore: { title: 'Deleted on this phone', hint: 'These stay out unless you restore them.' },
};

interface MergeDetailsProps {
  preview: Preview;
  /** The keys of the choices that are on. */
  chosen: readonly string[] | undefined;
  onChoose: (chosen: string[]) => unknown;
}

/** What deserves a second look in a merge, and the choices that it leaves to the user. */
export function MergeDetails({ preview, chosen = [], onChoose }: MergeDetailsProps): ReactNode {
  const turn = (key: string, isOn: boolean): unknown =>
    onChoose(isOn ? [...chosen, key] : chosen.filter((other) => other !== key));
  return (
    <>
      <PreviewCard title="Do-not-calls" tone="danger" items={preview.doNotCalls} />
      {CHOICE_KINDS.map((kind) => (
        <PreviewCard
          key={kind}
          {...CHOICE_HEADINGS[kind]}
          items={preview.choices[kind]}
          renderItem={({ key, label, detail }) => (
            <Toggle
              label={label}
              detail={detail}
              isOn={chosen.includes(key)}
              onChange={(isOn) => turn(key, isOn)}
            />
          )}
        />
      ))}
      {NOTICES.map((kind) => (
        <PreviewCard key={kind} {...NOTICE_HEADINGS[kind]} items={[...(preview.notices[kind] ?? [])]} />
      ))}
    </>
  );
}
