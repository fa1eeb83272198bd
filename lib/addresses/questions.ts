/** The user's answers, by question id. */
export type Answers = Readonly<Record<string, string>>;

/** Questions of one topic share their answers, so all that are open can be answered at once. */
export type Topic =
  'status' | 'mention' | 'range' | 'name' | 'house' | 'town' | 'converted' | 'layout' | 'placing';

export interface Question<Answer extends string = string> {
  id: string;
  topic: Topic;
  title: string;
  detail?: string;
  options: Readonly<Partial<Record<Answer, string>>>;
  /** Holds until the user answers. A question without one must be answered. */
  suggested?: Answer;
  /** The keys of the territories that it bears on, if not all. */
  territories?: ReadonlySet<string>;
}

export function answerTo<Answer extends string>(
  { id, options, suggested }: Question<Answer>,
  answers: Answers,
): Answer | undefined {
  const given = answers[id];
  return given !== undefined && Object.hasOwn(options, given) ? (given as Answer) : suggested;
}

/** Lets a reader ask as it goes. The reading is simply made again after each answer. */
export class Asker {
  private readonly asked = new Map<string, Question>();

  constructor(readonly answers: Answers) {}

  get questions(): Question[] {
    return [...this.asked.values()];
  }

  ask<Answer extends string>(question: Question<Answer>): Answer | undefined {
    this.asked.set(question.id, question);
    return answerTo(question, this.answers);
  }
}

/** The answer to one question, for each that is like it and still open. */
export function sameForOthers(answered: Question, questions: readonly Question[], answers: Answers): Answers {
  const answer = answerTo(answered, answers) ?? '';
  const alike = questions.filter(
    (other) =>
      other.topic === answered.topic && Object.hasOwn(other.options, answer) && !answerTo(other, answers),
  );
  return Object.fromEntries(alike.map(({ id }) => [id, answer]));
}
